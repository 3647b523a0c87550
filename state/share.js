import { toByteArray } from 'base64-js';
import { createStore } from 'zustand/vanilla';
import { csvHeader, csvRows } from '../rules/csv';
import { Refusal } from '../rules/errors';
import { localTimestamp } from '../rules/time';

const CAPTURE_MS = 10_000;
const FILE_TYPES = { csv: 'text/csv', png: 'image/png' };

class Cancelled extends Error {}

/** Builds an export and hands it to the share sheet. `percent` is null except while that is under way. */
export const createShareStore = ({ database, clock, newId, shareSheet, preferences, trends }) =>
  createStore((set, get) => {
    let cancelled = false;

    function stopIfCancelled() {
      if (cancelled) throw new Cancelled();
    }

    /** Each page is awaited from the database, so the screen draws between pieces and only one piece is in memory. */
    async function writeCsv(file, sessions, options) {
      const total = sessions.reduce((rows, { sampleCount }) => rows + sampleCount, 0);
      let done = 0;
      file.append(csvHeader(options));
      for (const session of sessions) {
        await database.samples.readPages(session.id, (samples) => {
          stopIfCancelled();
          file.append(csvRows(session, samples, options));
          done += samples.length;
          set({ percent: Math.floor((done * 100) / total) });
        });
      }
    }

    async function writeImage(file, captureChart) {
      const base64 = await clock.within(CAPTURE_MS, captureChart()).catch(() => {
        throw new Refusal('The chart could not be turned into an image. Try again, or share the CSV.');
      });
      // Both platforms wrap the text in lines.
      file.append(toByteArray(base64.replace(/\s/g, '')));
    }

    /** A file's name holds no text of the user's. */
    function fileName({ session, rangeKey }, extension) {
      const [at, offset] = session ? [session.startedAt, session.utcOffset] : [clock.now(), clock.utcOffset()];
      const stamp = localTimestamp(at, offset).replace('T', '-').replaceAll(':', '');
      if (session) return `oximeter-${stamp}.${extension}`;
      return `oximeter-${rangeKey === 'all' ? 'all' : `${rangeKey}-days`}-${stamp.slice(0, 10)}.${extension}`;
    }

    return {
      kind: shareSheet.kind,
      percent: null,

      cancel() {
        cancelled = true;
      },

      /**
       * `subject` is `{ session }` or `{ profileId, rangeKey }`; `attachment` is 'csv', 'png' or null.
       * Gives whether it was handed over, which does not mean that it was sent.
       */
      async share({ subject, text, attachment, captureChart }) {
        if (get().percent !== null) return false;
        cancelled = false;
        set({ percent: 0 });
        let file = null;
        try {
          if (attachment) {
            file = shareSheet.createFile({
              id: newId(),
              name: fileName(subject, attachment),
              type: FILE_TYPES[attachment],
            });
          }
          if (attachment === 'png') await writeImage(file, captureChart);
          if (attachment === 'csv') {
            const { session, profileId, rangeKey } = subject;
            const sessions = session ? [session] : await trends.getState().listRange(profileId, rangeKey);
            await writeCsv(file, sessions, { withSession: !session });
          }
          stopIfCancelled();
        } catch (error) {
          file?.discard();
          if (error instanceof Cancelled) return false;
          throw error;
        } finally {
          set({ percent: null });
        }
        await shareSheet.open({ ...text, file });
        // Only a record of when; the export itself has gone through.
        preferences
          .getState()
          .save('lastExportAt', clock.now())
          .catch(() => {});
        return true;
      },
    };
  });
