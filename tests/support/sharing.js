import { parse } from 'csv-parse/sync';
import Share from 'react-native-share';
import { draftOf, firstChoices } from '../../rules/sharing/draft';
import { layOutImage } from '../../rules/sharing/imageLayout';
import { reportPage } from '../../rules/sharing/reportPage';
import { PRINT } from '../../theme/palettes';
import { readFile } from '../fakes/fileSystem';

/** Share's subject for a session's id, or for a range, which is All unless `what` has dates. */
export function subjectFor(phone, what = {}) {
  const { readSessionSubject, readRangeSubject } = phone.state('share');
  if (typeof what === 'string') return phone.until(readSessionSubject(what));
  return phone.until(
    readRangeSubject(phone.state('profiles').activeId, { from: null, to: phone.stores.trends.today(), ...what }),
  );
}

/** What the Share screen would hand over, after these changes to its choices. An image is its lines of text. */
export function draftFor(subject, choices, settings) {
  const draft = draftOf(
    subject,
    { ...firstChoices(subject), ...choices },
    { name: 'Sam', units: 'named', ...settings },
  );
  const imageText = () => layOutImage(draft.report).texts.map(({ text }) => `${text}\n`);
  return {
    ...draft,
    html: draft.attachment === 'pdf' && reportPage(draft, PRINT),
    captureImage: async () => Buffer.from(imageText().join('')).toString('base64'),
  };
}

/** Gives what reached the share sheet, with the `file` as text. */
export async function send(phone, draft) {
  await phone.until(phone.state('share').share(draft));
  const sent = Share.open.mock.calls.at(-1)[0];
  return { ...sent, file: sent.url ? String(readFile(sent.url)) : '' };
}

export const rowsOf = ({ file }) => parse(file, { columns: true, bom: true });

/** The words of a report, with a space for each piece of markup. */
export const wordsOf = (html) => html.replace(/<style>.*<\/style>/s, '').replace(/(<[^>]*>|\s)+/g, ' ');
