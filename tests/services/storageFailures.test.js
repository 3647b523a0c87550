import { Platform } from 'react-native';
import { JOBS } from '../support/failingJobs';
import { failOnce } from '../support/failOnce';
import { createRandom } from '../support/random';

test('whichever statement or file operation of a job fails, the app carries on and loses nothing', async () => {
  const random = createRandom(Platform.OS === 'ios' ? 1 : 2);
  expect(await failOnce((count) => [random.int(1, count)])).toEqual({ points: Object.keys(JOBS).length });
}, 120_000);
