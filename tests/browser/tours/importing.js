import { LONG_NAME, getLive } from '../../acceptance/flows';
import { makersCsv } from '../../support/csvFiles';
import { chooseFiles } from '../importFiles';

const values = (row) => ({ spo2: 96, pr: 61, pi: 2.5, rrp: 14, pvi: 12, session: Math.floor(row / 61) });
const FILES = {
  'O2Ring export of the second of August.csv': makersCsv('viHealthDayFirst', {
    start: '2026-08-02T10:00:00Z',
    step: 4,
  }),
  'masimo.csv': makersCsv('masimo', { start: '2026-09-14T07:00:00Z', rows: 430, values }),
  'weight.csv': 'Date,Weight\n2026-02-26 07:00:00,82\n',
  'EMAY SpO2, saved again in Excel.csv': 'Date,Time,SpO2(%),PR(bpm)\n9/15/2026,10:15 PM,96,61\n',
};

export default async function tour(app, inspect) {
  await getLive(app, { name: LONG_NAME });
  await app.tab('History');
  await app.press('Import readings');
  await inspect('Import');
  await chooseFiles(app, FILES);
  await app.sees('Which date is 02/08/2026?');
  await inspect('Import question');
  await app.press('Sun, Aug 2, 2026');
  await app.offers('Import');
  await inspect('Import preview');
  await app.press('Import');
  await app.offers('Undo');
  await inspect('Import done');
  await app.press('Done');
  await app.tab('Settings');
  await app.press('Import readings');
  await app.offers('Undo');
  await inspect('Import, with the last one');
  await app.press('Undo');
  await app.sees('Undo this import?');
  await inspect('Import undo');
}
