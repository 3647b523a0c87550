import { stretchesOf } from '../rules/stretches';

/** Looks inside saved sessions. */
export const createCharts = ({ database: { samples } }) => ({
  readTrack: samples.read,
  readStretches: async ({ id }, limits) => stretchesOf(await samples.read(id), limits),
});
