import { useLayoutEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

/**
 * Moves its children sideways at an even speed, without JavaScript. `course()` gives where they are now (`from`),
 * where they are going (`to`), and in how many `ms`.
 */
export default function Glide({ course, style, children }) {
  const [x] = useState(() => new Animated.Value(course().from));

  useLayoutEffect(() => {
    const { from, to, ms } = course();
    x.setValue(from);
    const motion = Animated.timing(x, {
      toValue: to,
      duration: ms,
      easing: Easing.linear,
      useNativeDriver: true,
      isInteraction: false,
    });
    motion.start();
    return () => motion.stop();
  }, [course, x]);

  return <Animated.View style={[style, { transform: [{ translateX: x }] }]}>{children}</Animated.View>;
}
