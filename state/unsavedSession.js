import { createSummariser } from '../rules/summariser';

export async function summariseStoredSamples(database, sessionId) {
  const summariser = createSummariser();
  await database.samples.readPages(sessionId, (samples) => samples.forEach(summariser.add));
  return summariser.result();
}
