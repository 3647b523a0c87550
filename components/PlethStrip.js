import { memo, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { DRAW_MS, SHEET_MS, SHEET_OVERLAP_MS } from '../rules/live/plethTrace';
import { useColors } from '../theme/useColors';
import Glide from './Glide';
import { useReducedMotion } from './useReducedMotion';

// A path is in whole numbers, which are quick to print, on a grid finer than the screen's.
const FINE = 8;
const STROKE = 2.4;
const STILL_MS = 2000;
const NOTHING = { sheets: [] };

const leftEdge = (from, now, width) => width * (1 + (from - now) / SHEET_MS);

function Drawing({ path, width, height }) {
  const reach = Math.ceil(width * (1 + SHEET_OVERLAP_MS / SHEET_MS));
  return (
    <Svg width={reach} height={height} viewBox={`0 0 ${reach * FINE} ${height * FINE}`}>
      <Path
        testID="pleth"
        d={path}
        fill="none"
        stroke={useColors().accent}
        strokeWidth={STROKE * FINE}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** Its animation is started once, and then carries it across the strip with no more renders. */
const MovingSheet = memo(function MovingSheet({ from, clock, width, ...drawing }) {
  const course = useCallback(() => {
    const now = clock();
    const gone = Math.max(now, from + 2 * SHEET_MS + SHEET_OVERLAP_MS);
    return { from: leftEdge(from, now, width), to: leftEdge(from, gone, width), ms: gone - now };
  }, [from, clock, width]);
  return (
    <Glide course={course} style={styles.sheet}>
      <Drawing width={width} {...drawing} />
    </Glide>
  );
});

const StillSheet = ({ from, drawnAt, width, ...drawing }) => (
  <View style={[styles.sheet, { left: leftEdge(from, drawnAt, width) }]}>
    <Drawing width={width} {...drawing} />
  </View>
);

/** A line of its own, and not the wave's path drawn dashed, because iOS cannot make a dashed path solid again. */
const Flat = ({ width, height }) => (
  <Svg width={width} height={height}>
    <Line
      x2={width}
      y1={height / 2}
      y2={height / 2}
      stroke={useColors().divider}
      strokeWidth={STROKE}
      strokeDasharray={[4, 6]}
    />
  </Svg>
);

/** While `running`, it draws the wave of `feed` about once a second, and renders nothing but itself. */
function PlethStrip({ feed, running, width, height }) {
  const still = useReducedMotion();
  const [{ sheets, drawnAt }, setDrawn] = useState(NOTHING);

  useEffect(() => {
    if (!running) return undefined;
    const box = { width: width * FINE, height: height * FINE, everyMs: still ? STILL_MS : DRAW_MS };
    const stop = feed.watch(box, (next) => setDrawn(next.length > 0 ? { sheets: next, drawnAt: feed.now() } : NOTHING));
    return () => {
      stop();
      setDrawn(NOTHING);
    };
  }, [feed, running, width, height, still]);

  const size = { width, height };
  return (
    <View
      accessible
      role="img"
      aria-label={sheets.length > 0 ? 'Pulse wave' : 'No pulse wave'}
      style={[styles.strip, size]}
    >
      {sheets.length === 0 && <Flat {...size} />}
      {sheets.map((sheet) =>
        still ? (
          <StillSheet key={sheet.from} drawnAt={drawnAt} {...sheet} {...size} />
        ) : (
          <MovingSheet key={sheet.from} clock={feed.now} {...sheet} {...size} />
        ),
      )}
    </View>
  );
}

export default memo(PlethStrip);

const styles = StyleSheet.create({
  strip: { alignSelf: 'center', overflow: 'hidden' },
  sheet: { position: 'absolute', top: 0, left: 0 },
});
