import { excerptOf } from '../rules/charts/thinning';
import { PARAMETER } from '../rules/parameters';
import { forEachValue, sampleAt } from '../rules/samples/track';
import { stretchesOf } from '../rules/stretches';
import { createSessionView } from './sessionView';

/** Looks inside saved sessions. */
export function createCharts({ database }) {
  const { read } = database.samples;
  const samples = {
    excerpt: async (id, view) => excerptOf(await read(id), view),
    at: async (id, second) => sampleAt(await read(id), second),
    async furthest(id, { from, to, width }, key, usual) {
      const track = await read(id);
      const tips = new Map();
      const consider = (second, value) => {
        const [column, distance] = [Math.floor(second / width), Math.abs(value - usual)];
        if (!(tips.get(column)?.distance >= distance)) tips.set(column, { second, distance });
      };
      forEachValue(track, PARAMETER[key], 'good', consider, from, to);
      return [...tips.values()].map(({ second }) => sampleAt(track, second));
    },
  };
  return {
    readOverview: (id) => read(id).then((track) => excerptOf(track, { from: 0, to: track.seconds })),
    readStretches: async ({ id }, limits) => stretchesOf(await read(id), limits),
    openView: (session, overview) => createSessionView({ samples, session, overview }),
  };
}
