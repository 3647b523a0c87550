const TITLES = { spot: 'Recording', recovery: 'Recovery test' };

/**
 * Keeps the screen, the process and the search for the sensor going for as long as a session runs.
 * `onScreenMustStayOn` is told whether the phone would stop the app with its screen off.
 */
export function createWakefulness({ keepAwake, foregroundService, sensorSource, appState, onScreenMustStayOn }) {
  let running = null;

  async function renew() {
    const session = running;
    keepAwake(true);
    // A prompt for notifications would cover a test's countdown.
    const notice = { title: TITLES[session.type], startedAt: session.startedAt, mayAsk: session.type === 'spot' };
    const started = await foregroundService.start(notice);
    if (session === running) onScreenMustStayOn(!started);
  }

  // Android loses keep-awake with its Activity, and starts a service only for an app that is in front.
  appState.subscribe(({ inFront }, before) => running && inFront && !before.inFront && renew());

  /** Takes the session that is running, or null. */
  return function follow(session) {
    if (session === running) return;
    running = session;
    sensorSource.setNeeded(session !== null);
    if (session) return void renew();
    keepAwake(false);
    foregroundService.stop();
    onScreenMustStayOn(false);
  };
}
