import { ATTACHMENTS, fileNameOf } from './attachments';
import { paperOf } from './paper';
import { reportOf } from './report';
import { textOf } from './text';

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
 * `offered` says which ticks would add anything; one that is not offered has no effect.
 */
export function draftOf(subject, choices, settings) {
  const { format, rows } = choices;
  const { units, demo, regionFeaturesDisabled, decimalComma } = settings;
  const attachment = { pdf: 'pdf', csv: rows, image: 'image', text: null }[format];
  const kinds = format === 'image' && !subject.session ? [subject.kindInView] : choices.kinds;
  const sessions = subject.sessions.filter(({ kind }) => !kinds || kinds.includes(kind));
  const offered = {
    withName: true,
    withTags: sessions.some(({ tags }) => tags.length > 0),
    withNote: (Boolean(subject.session) || attachment === 'sessions') && sessions.some(({ note }) => note),
  };
  const [withTags, withNote] = ['withTags', 'withNote'].map((tick) => offered[tick] && choices[tick]);
  const name = choices.withName && settings.name;
  const report = reportOf({ ...subject, sessions, units }, { name, withTags, withNote, demo });
  const draft = { offered, sessions, report, text: textOf(report), attachment };
  if (!attachment) return draft;

  const { limits, session } = subject;
  const csv = { withSession: !session, withTags, withNote, decimalComma, limits, regionFeaturesDisabled };
  return {
    ...draft,
    csv,
    paper: paperOf(settings.regionCode),
    fileName: fileNameOf(subject, sessions, attachment),
    bytes: ATTACHMENTS[attachment].bytesFor(sessions, csv),
  };
}
