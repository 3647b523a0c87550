import { toByteArray } from 'base64-js';
import { createStore } from 'zustand/vanilla';
import { Cancelled, Refusal } from '../../rules/errors';
import { samplesCsv } from '../../rules/sharing/samplesCsv';
import { sessionsCsv } from '../../rules/sharing/sessionsCsv';
import { refuseIfNoRoom } from '../../rules/storage/diskSpace';
import { sum } from '../../rules/trends/statistics';
import { createPacedJob } from '../storage/pacedJob';
import { readTrackOrGap, subjectReaders } from './shareSubjects';

const CAPTURE_MS = 10_000;
// Android's printing can hang for good, so there is a second try. That one is long enough for a slow phone.
const PRINT_TRIES_MS = [15_000, 45_000];
const SECONDS_PER_PIECE = 3600;
const SESSIONS_PER_PIECE = 200;

/**
 * Makes a draft's file and hands it to the share sheet. `percent` is null except while that is under way, and `damaged`
 * lists the sessions whose damaged parts were left out of the last CSV of samples.
 */
export const createShareStore = ({
  database,
  clock,
  newId,
  shareSheet,
  phoneFiles,
  preferences,
  sessions,
  thresholds,
  trends,
}) =>
  createStore((set, get) => {
    let job = null;
    let stopWaiting = null;

    // Only one piece of a CSV is ever in memory, and the screen draws between them.
    const WRITERS = {
      async samples(file, { sessions: all, csv }) {
        const { header, rows } = samplesCsv(csv);
        const total = sum(all.map(({ seconds }) => seconds));
        let done = 0;
        file.append(header);
        for (const session of all) {
          const track = await readTrackOrGap(database, session);
          if (track.damaged.length > 0) set({ damaged: [...get().damaged, session] });
          for (let from = 0; from < track.seconds; from += SECONDS_PER_PIECE) {
            const to = Math.min(from + SECONDS_PER_PIECE, track.seconds);
            file.append(rows(session, track, from, to));
            await job.between((done += to - from) / total);
          }
        }
      },

      async sessions(file, { sessions: all, csv }) {
        const { header, rows } = sessionsCsv(csv);
        file.append(header);
        for (let from = 0; from < all.length; from += SESSIONS_PER_PIECE) {
          file.append(rows(all.slice(from, from + SESSIONS_PER_PIECE)));
          await job.between(from / all.length);
        }
      },

      async image(file, { captureImage }) {
        const base64 = await clock.within(CAPTURE_MS, captureImage()).catch(() => null);
        if (!base64) throw new Refusal('The image could not be made. Try again, or share the PDF.');
        // iOS wraps the text in lines.
        file.append(toByteArray(base64.replace(/\s/g, '')));
      },
    };

    async function print({ fileName: name, html, paper }) {
      for (const ms of PRINT_TRIES_MS) {
        const printing = shareSheet.createPdf({ id: newId(), name, html, paper });
        const file = await new Promise((resolve, reject) => {
          stopWaiting = resolve;
          printing.then(resolve, reject).finally(clock.after(ms, resolve));
        });
        if (file) return file;
        printing.then((late) => late.discard()).catch(() => {});
        if (job.isCancelled) throw new Cancelled();
      }
      throw new Refusal('The phone did not finish the PDF. Try again, or share the image.');
    }

    async function makeFile(draft) {
      const { attachment, fileName: name, type, bytes } = draft;
      refuseIfNoRoom(bytes, await phoneFiles.freeBytes());
      const file = await (attachment === 'pdf' ? print(draft) : shareSheet.createFile({ id: newId(), name, type }));
      try {
        await WRITERS[attachment]?.(file, draft);
        if (job.isCancelled) throw new Cancelled();
        return file;
      } catch (error) {
        file.discard();
        throw error;
      }
    }

    return {
      canShare: shareSheet.canShare,
      percent: null,
      damaged: [],
      ...subjectReaders({ database, sessions, thresholds, trends }),

      cancel() {
        if (job) job.isCancelled = true;
        stopWaiting?.();
        set({ damaged: [] });
      },

      /**
       * Takes a draft (rules/sharing/draft.js), with the `html` of a report or a way to `captureImage`. Gives whether
       * it was handed over, which does not mean that it was sent.
       */
      async share(draft) {
        if (get().percent !== null) return false;
        let file = null;
        if (draft.attachment) {
          job = createPacedJob(clock, (percent) => set({ percent }));
          set({ percent: 0, damaged: [] });
          try {
            file = await makeFile(draft);
          } catch (error) {
            if (error instanceof Cancelled) return false;
            throw error;
          } finally {
            set({ percent: null });
          }
        }
        await shareSheet.open({ ...draft.text, file });
        // The export has already gone through, so a failure to note its time is ignored.
        preferences
          .getState()
          .save('lastExportAt', clock.now())
          .catch(() => {});
        return true;
      },
    };
  });
