import { createSessionView } from './sessionView';

/** Looks inside saved sessions. */
export const createCharts = ({ database: { samples } }) => ({
  readOverview: samples.overview,
  readStretches: samples.stretches,
  openView: (session, overview) => createSessionView({ samples, session, overview }),
});
