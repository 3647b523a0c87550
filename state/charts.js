import { createStore } from 'zustand/vanilla';
import { createSessionView } from './sessionView';

/** Looks inside saved sessions. */
export const createChartStore = ({ database: { samples } }) =>
  createStore(() => ({
    readOverview: samples.overview,
    readStretches: samples.stretches,
    openView: (session, overview) => createSessionView({ samples, session, overview }),
  }));
