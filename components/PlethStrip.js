import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../theme/useColors';
import { useReducedMotion } from './useReducedMotion';

const HEIGHT = 56;
// The path is in whole numbers, which are quick to print, on a grid finer than the screen's.
const FINE = 8;
// About 33 frames a second. Drawing on every frame would hold up readings on a slow phone, and drain its battery.
const FRAME_MS = 30;
const STILL_MS = 2000;

/** While `running`, it asks `pathFor(width, height)` for the wave again and again, and renders nothing but itself. */
function PlethStrip({ pathFor, running, width }) {
  const colors = useColors();
  const interval = useReducedMotion() ? STILL_MS : FRAME_MS;
  const [path, setPath] = useState('');

  useEffect(() => {
    if (!running) return undefined;
    let due = 0;
    let frame = requestAnimationFrame(function draw(now) {
      frame = requestAnimationFrame(draw);
      if (now < due) return;
      // A frame that came late is made up for; a long pause is not.
      due = (now - due > 2 * FRAME_MS ? now : due) + interval;
      setPath(pathFor(width * FINE, HEIGHT * FINE));
    });
    return () => {
      cancelAnimationFrame(frame);
      setPath('');
    };
  }, [pathFor, running, width, interval]);

  return (
    <View accessible role="img" aria-label={path ? 'Pulse wave' : 'No pulse wave'}>
      <Svg width={width} height={HEIGHT} viewBox={`0 0 ${width * FINE} ${HEIGHT * FINE}`}>
        <Path
          testID="pleth"
          d={path || `M0 ${(HEIGHT * FINE) / 2}H${width * FINE}`}
          fill="none"
          stroke={path ? colors.accent : colors.divider}
          strokeWidth={2.2 * FINE}
          strokeDasharray={path ? undefined : [4 * FINE, 6 * FINE]}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

export default memo(PlethStrip);
