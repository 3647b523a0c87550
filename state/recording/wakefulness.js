/** A prompt for notifications would cover a countdown. */
function noticeOf({ type, isTimed, startedAt }) {
  if (type === 'recovery') return { title: 'Recovery test', startedAt, mayAsk: false };
  return { title: isTimed ? 'Timed reading' : 'Recording', startedAt, mayAsk: !isTimed };
}

/**
 * Keeps the screen, the process and the search for the sensor going for as long as a session runs.
 * `onChange` gets `{ screenMustStayOn }`: whether the phone would stop the app with its screen off.
 */
export function createWakefulness({ keepAwake, foregroundService, sensorSource, appState, onChange }) {
  let running = null;

  async function renew() {
    const session = running;
    keepAwake(true);
    const started = await foregroundService.start(noticeOf(session));
    if (session === running) onChange({ screenMustStayOn: !started });
  }

  // Android loses keep-awake with its Activity, and starts a service only for an app that is in front.
  appState.subscribe(({ inFront }, before) => running && inFront && !before.inFront && renew());

  /** Takes the session that is running, or null. The process is kept beyond its end until all of it `isStored`. */
  return function follow(session, isStored) {
    if (!session && isStored) foregroundService.stop();
    if (session === running) return;
    running = session;
    sensorSource.setNeeded(session !== null);
    if (session) return void renew();
    keepAwake(false);
    foregroundService.wakeAfter(null);
    onChange({ screenMustStayOn: false });
  };
}
