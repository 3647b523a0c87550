import { fileStamp } from '../text/time';
import { paperOf } from './paper';
import { reportOf } from './report';
import { samplesCsvBytes } from './samplesCsv';
import { sessionsCsvBytes } from './sessionsCsv';
import { textOf } from './text';

// More than any PDF or image has needed so far.
const PICTURE_BYTES = 2e6;

/** What can go with the text. `bytesFor(sessions, csv)` is about how large it will be, given the options of a CSV. */
const ATTACHMENTS = {
  pdf: { ending: '.pdf', bytesFor: () => PICTURE_BYTES },
  image: { ending: '.png', type: 'image/png', bytesFor: () => PICTURE_BYTES },
  samples: { ending: '.csv', type: 'text/csv', bytesFor: samplesCsvBytes },
  sessions: { ending: '-sessions.csv', type: 'text/csv', bytesFor: sessionsCsvBytes },
};

/** Where Share starts: a session on its CSV, and a range on the report, with every kind. Nothing private is ticked. */
export const firstChoices = ({ session, ranges }) => ({
  format: session ? 'csv' : 'pdf',
  rows: session ? 'samples' : 'sessions',
  kinds: ranges?.map(({ kind }) => kind),
  withName: false,
  withTags: false,
  withNote: false,
});

/**
 * A *draft* is what would go if the user shared now. The preview shows it and the share store sends it. `settings` has
 * the profile's `name`, `units`, `demo`, `regionFeaturesDisabled`, `decimalComma` and the phone's `regionCode`.
 * `offered` lists the ticks that would add anything; one that is not offered has no effect.
 */
export function draftOf(subject, choices, settings) {
  const { format, rows } = choices;
  const { units, demo, regionFeaturesDisabled, decimalComma } = settings;
  const attachment = { pdf: 'pdf', csv: rows, image: 'image', text: null }[format];
  const kinds = format === 'image' && !subject.session ? [subject.kindInView] : choices.kinds;
  const sessions = subject.sessions.filter(({ kind }) => !kinds || kinds.includes(kind));
  const offered = ['withName'];
  if (sessions.some(({ tags }) => tags.length > 0)) offered.push('withTags');
  if ((subject.session || attachment === 'sessions') && sessions.some(({ note }) => note)) offered.push('withNote');
  const [withTags, withNote] = ['withTags', 'withNote'].map((tick) => offered.includes(tick) && choices[tick]);
  const name = choices.withName && settings.name;
  const report = reportOf({ ...subject, sessions, units }, { name, withTags, withNote, demo });
  const draft = { offered, sessions, report, text: textOf(report), attachment };
  if (!attachment) return draft;

  const { limits, session, dates, tag } = subject;
  const { ending, type, bytesFor } = ATTACHMENTS[attachment];
  const csv = { withSession: !session, withTags, withNote, decimalComma, limits, regionFeaturesDisabled };
  // A file's name holds no text of the user's. It can travel without its text, so it says if it is a selection.
  const when = session ? fileStamp(session.startedAt, session.utcOffset) : `${dates.from}-to-${dates.to}`;
  const fileName = `oximeter-${when}${tag || sessions.length < subject.sessions.length ? '-selection' : ''}${ending}`;
  return { ...draft, csv, type, fileName, paper: paperOf(settings.regionCode), bytes: bytesFor(sessions, csv) };
}
