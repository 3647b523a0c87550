export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

export const upTo = (count, from = 0) => Array.from({ length: count }, (_, n) => from + n);

/** What the recorder's tests do with the phone that `current` gives, and with the session that they last started. */
export function recorderOf(current) {
  let id;
  const recorder = () => current().state('recorder');
  const samples = () => current().samplesOf(id);
  const secondsStored = async () => (await samples()).map(({ second }) => second);

  return {
    recorder,
    samples,
    secondsStored,
    saved: () => current().database.sessions.get(id),

    async start(type) {
      await recorder().start(type);
      id = recorder().session.id;
      return id;
    },

    async stopAndList() {
      await current().until(recorder().stop());
      expect(recorder().outcome.kind).toBe('saved');
      return secondsStored();
    },

    /** The phone sleeps, or the app is frozen: no timer runs. */
    async sleep(ms) {
      current().time.appTimersStopped = true;
      await current().advance(ms);
      current().time.appTimersStopped = false;
    },
  };
}
