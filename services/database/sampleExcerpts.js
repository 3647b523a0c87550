import { columnWidthFor, widenColumn } from '../../rules/charts/thinning';
import { isDamage } from '../../rules/errors';
import { mapParameters } from '../../rules/parameters';
import { FIELDS, SIGNAL_OK, forEachColumn, gradesOf, readSamples } from './sampleRows';

/** A shorter session is quick to chart from its samples, and a stored overview would be much of its size. */
export const OVERVIEW_FROM_SAMPLES = 1800;

const LINES = FIELDS.flatMap((field) =>
  Object.entries(gradesOf(field)).map(([tone, test]) => ({ ...field, tone, test })),
);
const figuresOf = ({ key, lowBit, test }) =>
  ['min', 'max', 'count'].map((figure) => `${figure}(${key})${lowBit ? ` FILTER (WHERE ${test})` : ''}`);

const FIGURES_BY_COLUMN = forEachColumn(
  (samples) =>
    `SELECT json_array(count(coalesce(spo2, pr)), ${LINES.flatMap(figuresOf)}) FROM ${samples} AND flags & ${SIGNAL_OK}`,
);

/** What charts are drawn from: see rules/charts/thinning.js. */
export function excerptQueries(connection) {
  /** It reads no sample outside `from` and `to`. */
  async function excerpt(sessionId, { from, to }) {
    const columnSeconds = columnWidthFor(to - from);
    const rows = (await readSamples(connection, sessionId, FIGURES_BY_COLUMN, from, to, columnSeconds)) ?? [];
    const series = mapParameters(() => ({ good: [], low: [] }));
    LINES.forEach(({ key, tone, scale }, line) => {
      const at = 1 + line * 3;
      rows.forEach((row, index) => {
        if (row[at + 2] > 0) widenColumn(series[key][tone], index, row[at] / scale, row[at + 1] / scale, row[at + 2]);
      });
    });
    return { from, to, columnSeconds, validCount: rows.reduce((total, [valid]) => total + valid, 0), series };
  }

  async function storedOverview(id) {
    try {
      return await readSamples(connection, id, 'SELECT json FROM overviews WHERE session = key');
    } catch (error) {
      // The samples may still be whole.
      if (isDamage(error) || error instanceof SyntaxError) return null;
      throw error;
    }
  }

  return {
    excerpt,

    /** One that is missing, or is from format 1 and so knows no short gaps, is made from the samples and kept. */
    async overview(id) {
      const stored = await storedOverview(id);
      if (stored?.to) return stored;
      const size = await readSamples(connection, id, 'json_array((ended_at - started_at) / 1000, sample_count)');
      const [seconds, sampleCount] = size ?? [0, 0];
      const overview = await excerpt(id, { from: 0, to: seconds });
      if (sampleCount >= OVERVIEW_FROM_SAMPLES) {
        // It only saves time, so a full disk must not keep the charts from showing.
        connection.unseen
          .run('REPLACE INTO overviews SELECT key, ? FROM sessions WHERE id = ?', JSON.stringify(overview), id)
          .catch(() => {});
      }
      return overview;
    },
  };
}
