import { toByteArray } from 'base64-js';
import { createStore } from 'zustand/vanilla';
import { Cancelled, Refusal } from '../rules/errors';
import { samplesCsv } from '../rules/sharing/samplesCsv';
import { sessionsCsv } from '../rules/sharing/sessionsCsv';
import { refuseIfNoRoom } from '../rules/space';
import { fileStamp } from '../rules/time';
import { csvBytes, subjectReaders } from './shareSubjects';

const CAPTURE_MS = 10_000;
const IMAGE_BYTES = 2e6;

/** A file's name holds no text of the user's. */
function baseName({ session, rangeKey, selection }) {
  if (!session) return `oximeter-${rangeKey === 'all' ? 'all' : `${rangeKey}-days`}-${selection.today}`;
  return `oximeter-${fileStamp(session.startedAt, session.utcOffset)}`;
}

/**
 * Builds an export and hands it to the share sheet. `percent` is null except while that is under way, and `leftOut`
 * lists the damaged sessions that the last file went without.
 */
export const createShareStore = ({
  database,
  clock,
  newId,
  config,
  shareSheet,
  phoneFiles,
  preferences,
  sessions,
  thresholds,
  trends,
}) =>
  createStore((set, get) => {
    let cancelled = false;

    function progressOver(total) {
      let done = 0;
      return (more) => {
        if (cancelled) throw new Cancelled();
        done += more;
        const percent = Math.floor((done * 100) / total);
        if (percent !== get().percent) set({ percent });
      };
    }

    /** Each page is awaited from the database, so the screen draws between pieces and only one piece is in memory. */
    async function writeSamples(file, { subject: { session, selection, totals } }) {
      const { header, rows } = samplesCsv({ withSession: !session });
      const advance = progressOver(totals.sampleCount);
      const write = async (one) => {
        const track = await database.samples.read(one.id);
        advance(one.sampleCount);
        file.append(rows(one, track));
      };

      file.append(header);
      if (session) return write(session);
      await database.exports.readPages(selection, async (page) => {
        for (const one of page) await write(one);
      });
    }

    async function writeSessions(file, { subject: { selection, totals, limits }, options }) {
      const { header, rows } = sessionsCsv({ ...options, ...config, limits });
      const advance = progressOver(totals.count);
      file.append(header);
      await database.exports.readPages(selection, (page) => {
        advance(page.length);
        file.append(rows(page));
      });
    }

    async function writeImage(file, { captureImage }) {
      const base64 = await clock.within(CAPTURE_MS, captureImage()).catch(() => null);
      if (!base64) throw new Refusal('The image could not be made. Try again, or share the CSV.');
      // iOS wraps the text in lines.
      file.append(toByteArray(base64.replace(/\s/g, '')));
    }

    const ATTACHMENTS = {
      samples: { ending: '.csv', type: 'text/csv', write: writeSamples },
      sessions: { ending: '-sessions.csv', type: 'text/csv', write: writeSessions },
      image: { ending: '.png', type: 'image/png', write: writeImage },
    };

    async function makeFile(request) {
      const { subject, attachment, options } = request;
      const { ending, type, write } = ATTACHMENTS[attachment];
      const bytes = attachment === 'image' ? IMAGE_BYTES : csvBytes(subject, attachment, options);
      refuseIfNoRoom(bytes, await phoneFiles.freeBytes());
      const file = shareSheet.createFile({ id: newId(), name: baseName(subject) + ending, type });
      try {
        await write(file, request);
        if (cancelled) throw new Cancelled();
        return file;
      } catch (error) {
        file.discard();
        throw error;
      }
    }

    return {
      kind: shareSheet.kind,
      percent: null,
      leftOut: [],
      ...subjectReaders({ database, config, sessions, thresholds, trends }),

      cancel() {
        cancelled = true;
        set({ leftOut: [] });
      },

      /**
       * `request` is `{ subject, text, attachment, options, captureImage }`, with `attachment` 'samples', 'sessions',
       * 'image' or null. Gives whether it was handed over, which does not mean that it was sent.
       */
      async share(request) {
        if (get().percent !== null) return false;
        let file = null;
        if (request.attachment) {
          cancelled = false;
          set({ percent: 0, leftOut: [] });
          try {
            file = await makeFile(request);
          } catch (error) {
            if (error instanceof Cancelled) return false;
            throw error;
          } finally {
            set({ percent: null });
          }
        }
        await shareSheet.open({ ...request.text, file });
        // Only a record of when; the export itself has gone through.
        preferences
          .getState()
          .save('lastExportAt', clock.now())
          .catch(() => {});
        return true;
      },
    };
  });
