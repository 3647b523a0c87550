import { fileStamp } from '../text/time';
import { samplesCsvBytes } from './samplesCsv';
import { sessionsCsvBytes } from './sessionsCsv';

// More than any PDF or image has needed so far.
const PICTURE_BYTES = 2e6;

/** What can go with the text. `bytesFor(sessions, csv)` is about how large it will be, given the options of a CSV. */
export const ATTACHMENTS = {
  pdf: { ending: '.pdf', bytesFor: () => PICTURE_BYTES },
  image: { ending: '.png', type: 'image/png', bytesFor: () => PICTURE_BYTES },
  samples: { ending: '.csv', type: 'text/csv', bytesFor: samplesCsvBytes },
  sessions: { ending: '-sessions.csv', type: 'text/csv', bytesFor: sessionsCsvBytes },
};

/** It holds no text of the user's. A file can travel without its text, so its name says if it is a selection. */
export function fileNameOf({ session, dates, tag, sessions: all }, sessions, attachment) {
  const when = session ? fileStamp(session.startedAt, session.utcOffset) : `${dates.from}-to-${dates.to}`;
  return `oximeter-${when}${tag || sessions.length < all.length ? '-selection' : ''}${ATTACHMENTS[attachment].ending}`;
}
