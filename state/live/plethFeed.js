import { createPlethTrace } from '../../rules/live/plethTrace';

/** Keeps the pleth while the app is in front. Arriving points drive the drawing, so nothing is polled. */
export function createPlethFeed({ clock, sensorSource, appState }) {
  const trace = createPlethTrace();
  const watchers = new Set();

  sensorSource.onFrame(({ pleth }) => {
    if (!pleth?.length || !appState.getState().inFront) return;
    const now = clock.steady();
    trace.push(pleth, now);
    for (const watcher of watchers) if (now - watcher.drawnAt >= watcher.everyMs) watcher.draw();
  });

  sensorSource.onStatus(({ link }) => {
    if (link === 'connected') return;
    trace.clear();
    for (const watcher of watchers) watcher.draw();
  });

  return {
    now: clock.steady,

    /** Gives `show` the trace's sheets now, and then no more often than `everyMs`. Returns a function that stops. */
    watch({ width, height, everyMs }, show) {
      let cancelExpiry = null;
      const watcher = {
        everyMs,
        draw() {
          cancelExpiry?.();
          const now = clock.steady();
          const sheets = trace.sheets(now, width, height);
          watcher.drawnAt = sheets.length > 0 ? now : -Infinity;
          if (sheets.length > 0) cancelExpiry = clock.after(trace.flowsUntil() - now, watcher.draw);
          show(sheets);
        },
      };
      watchers.add(watcher);
      watcher.draw();
      return () => {
        cancelExpiry?.();
        watchers.delete(watcher);
      };
    },
  };
}
