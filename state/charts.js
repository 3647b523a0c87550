/** Looks inside saved sessions. */
export const createCharts = ({ database }) => ({ readTrack: database.samples.read });
