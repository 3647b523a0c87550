import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/** In a browser, Animated runs in JavaScript on every frame. The browser's own animation runs on its compositor. */
export default function Glide({ course, style, children }) {
  const view = useRef(null);

  useLayoutEffect(() => {
    const { from, to, ms } = course();
    const transform = [from, to].map((x) => `translateX(${x}px)`);
    const motion = view.current.animate({ transform }, { duration: ms, fill: 'both' });
    // Left alone it would start with the next frame, however late that is.
    motion.startTime = performance.now();
    return () => motion.cancel();
  }, [course]);

  return (
    <View ref={view} style={style}>
      {children}
    </View>
  );
}
