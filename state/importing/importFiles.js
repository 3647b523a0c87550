import { Cancelled, explain, isDiskFull, refuseIf } from '../../rules/errors';
import { createOverlapFilter } from '../../rules/importing/overlap';
import { readFile } from '../../rules/importing/readFile';
import { summarise } from '../../rules/samples/summariser';
import { CHOOSABLE_KINDS, guessKind } from '../../rules/sessions/sessionKinds';
import { localDate } from '../../rules/text/time';
import { dayOfDate } from '../../rules/trends/dateRanges';

// A browser takes long over each commit. So sessions share one up to about a night's worth, where each counts as at
// least half an hour.
const BATCH = { seconds: 6 * 3600, leastPerSession: 1800 };

/** A part has the kind of the whole. A workout that the app would guess stays a guess, and so keeps its pulse limits. */
function kindOf(whole, part) {
  const named = whole.kind === 'recovery' ? 'workout' : CHOOSABLE_KINDS.find((kind) => kind === whole.kind);
  const needsGuess = named === 'workout' || part.seconds < whole.seconds;
  const guessedKind = needsGuess ? guessKind(whole, summarise(whole.track)) : null;
  return { guessedKind, chosenKind: named === guessedKind ? null : named };
}

/**
 * Picked files on their way into a profile. Only the one that was read last is held in memory, so several files are read
 * twice: for the `preview`, and to `add` them. The largest go first, so that a whole night wins over a part of it.
 */
export function createImportFiles(picked, { database, clock, newId, profileId, askOrder }) {
  const files = [...picked].sort((a, b) => b.size - a.size);
  const today = dayOfDate(localDate(clock.now(), clock.utcOffset()));
  const previewed = new Map();
  const answers = {};
  let held = null;

  const askOnce = async (question) => (answers[question.likeness] ??= await askOrder(question));

  async function contentOf(file, between) {
    if (held?.file === file) return held;
    held = null;
    const content = await readFile(file, { today, zoneOffsetAt: clock.utcOffset, askOrder: askOnce, between });
    const outline = content.sessions.map(({ startedAt, seconds }) => [startedAt, seconds]).join();
    refuseIf(outline !== (previewed.get(file) ?? outline) && 'It has changed since the preview. Import it again.');
    previewed.set(file, outline);
    return (held = { ...content, file });
  }

  /** Hands on each file's content, and each session with its new parts. Gives the files' problems, those `known` too. */
  async function goThrough(job, known, { onFile, onSession }) {
    const newPartsOf = createOverlapFilter(await database.imports.spansOf(profileId));
    const causes = new Map(known.map(({ file, cause }) => [file, cause]));
    for (const [place, file] of files.entries()) {
      const between = (share) => job.between((place + share) / files.length);
      const noteCause = (error) =>
        error instanceof Cancelled || isDiskFull(error) ? Promise.reject(error) : causes.set(file, explain(error));
      await between(0);
      const content = !causes.has(file) && (await contentOf(file, between).catch(noteCause));
      if (causes.has(file)) continue;
      onFile?.(content);
      for (const session of content.sessions.sort((a, b) => b.seconds - a.seconds)) {
        await between(1);
        await onSession({ ...content, session, ...newPartsOf(session) });
      }
    }
    return picked.filter((file) => causes.has(file)).map((file) => ({ file, cause: causes.get(file) }));
  }

  return {
    /** The `sessions` that would be added, what is `leftOut`, the parameters that are `ungraded`, and the `problems`. */
    async preview(job) {
      const [sessions, leftOut, ungraded] = [[], {}, new Set()];
      const count = (more) => Object.keys(more).forEach((what) => (leftOut[what] = (leftOut[what] ?? 0) + more[what]));
      const problems = await goThrough(job, [], {
        onFile: (content) => count(content.leftOut),
        onSession(found) {
          count(found.leftOut);
          sessions.push(...found.parts.map(({ track, ...span }) => span));
          if (found.parts.length > 0) found.ungraded.forEach((parameter) => ungraded.add(parameter));
        },
      });
      sessions.sort((a, b) => b.startedAt - a.startedAt);
      return { sessions, leftOut, ungraded: [...ungraded], problems };
    },

    /** Adds each session whole or not at all, and fills in `outcome`, as `{ added, problems }`, as it goes. */
    async add(job, outcome) {
      let [batch, seconds] = [[], 0];
      async function store() {
        await database.imports.add(profileId, batch, { isFirst: outcome.added === 0 });
        outcome.added += batch.length;
        [batch, seconds] = [[], 0];
      }
      outcome.problems = await goThrough(job, outcome.problems, {
        // Until a session is added, another try needs every file. Releasing all at the end would hold up the screen.
        onFile: ({ file }) => outcome.added > 0 && file.release(),
        async onSession({ session, parts, source }) {
          for (const part of parts) {
            batch.push({ ...part, ...kindOf(session, part), id: newId(), source });
            seconds += Math.max(part.seconds, BATCH.leastPerSession);
          }
          if (seconds >= BATCH.seconds) await store();
        },
      });
      if (batch.length > 0) await store();
    },

    release: () => picked.forEach((file) => file.release()),
  };
}
