import { Cancelled, explain, isDiskFull, refuseIf } from '../../rules/errors';
import { readFile } from '../../rules/importing/readFile';
import { createTrack } from '../../rules/samples/track';

// Files are read twice, once for the preview and once to add them, so that only one file is in memory at a time.

// Sessions share a transaction up to about a night's worth, where each counts as at least half an hour.
const BATCH = { seconds: 6 * 3600, leastPerSession: 1800 };
const CHANGED = 'It has changed since the preview. Import it again.';

/**
 * Gives `{ files, problems }`. Each of `files` is what `readFile` gives, with its `file` and its sessions' outlines.
 */
export async function surveyFiles(picked, { clock, job, askOrder }) {
  const [files, problems] = [[], []];
  for (const [place, file] of picked.entries()) {
    const sessions = [];
    try {
      const facts = await readFile(file, {
        zoneOffsetAt: clock.utcOffset,
        askOrder: (question) => askOrder({ ...question, name: file.name }),
        between: (share) => job.between((place + share) / picked.length),
        onSession: (session) => sessions.push(session),
      });
      files.push({ ...facts, file, sessions });
    } catch (error) {
      if (error instanceof Cancelled) throw error;
      problems.push({ name: file.name, cause: explain(error) });
    }
    await job.between((place + 1) / picked.length);
  }
  return { files, problems };
}

/**
 * Adds the sessions of surveyed `files`, each whole or not at all. It fills in `outcome` as it goes: the sessions that
 * were `added`, and the `problems` of files that can no longer be read.
 */
export async function addFiles(files, outcome, { database, clock, newId, job, profileId }) {
  const batch = [];
  let batchSeconds = 0;
  let failure = null;

  async function store() {
    const sessions = batch.splice(0);
    batchSeconds = 0;
    await database.sessions.add(sessions).catch((error) => Promise.reject((failure = error)));
    outcome.added.push(...sessions.map(({ facts, track }) => ({ ...facts, seconds: track.seconds })));
  }

  async function addFile({ file, order, source, sessions }, place) {
    const wanted = new Map(sessions.map((session) => [session.place, session]));
    let done = 0;
    await readFile(file, {
      zoneOffsetAt: clock.utcOffset,
      askOrder: () => order,
      between: (share) => job.between((place + (share + done / sessions.length) / 2) / files.length),
      trackFor: (at) => wanted.has(at) && createTrack(wanted.get(at).seconds),

      async onSession({ place: at, track, startedAt, seconds, utcOffset, clockChange, isRecovery }) {
        if (!track) return;
        refuseIf((startedAt !== wanted.get(at).startedAt || seconds !== track.seconds) && CHANGED);
        const facts = { id: newId(), profileId, deviceId: 'imported', source, type: 'spot' };
        const chosenKind = isRecovery ? 'workout' : null;
        batch.push({ facts: { ...facts, startedAt, utcOffset, clockChange, chosenKind }, track });
        done += 1;
        batchSeconds += Math.max(seconds, BATCH.leastPerSession);
        if (batchSeconds >= BATCH.seconds) await store();
      },
    });
    refuseIf(done < sessions.length && CHANGED);
  }

  for (const [place, surveyed] of files.entries()) {
    try {
      await addFile(surveyed, place);
    } catch (error) {
      if (error instanceof Cancelled || error === failure || isDiskFull(error)) throw error;
      outcome.problems.push({ name: surveyed.file.name, cause: explain(error) });
    }
  }
  if (batch.length > 0) await store();
}
