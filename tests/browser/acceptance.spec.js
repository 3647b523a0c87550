import { JOURNEYS } from '../acceptance/allJourneys';
import { CHECKS, COLOUR_CHECKS } from '../acceptance/checks';
import { expect, test } from './fixtures';

for (const [name, run] of Object.entries({ ...CHECKS, ...JOURNEYS })) test(name, ({ app }) => run(app, expect));

test.describe('by night', () => {
  test.use({ colorScheme: 'dark' });
  for (const name of COLOUR_CHECKS) test(name, ({ app }) => CHECKS[name](app, expect));
});
