// More of what users do, a file for each subject. Like the checks, these run in Jest and in Chromium.
import { subjectsIn } from '../support/subjects';

export const JOURNEYS = Object.fromEntries(
  subjectsIn(__dirname, 'journeys').flatMap(([subject, journeys]) =>
    Object.entries(journeys).map(([name, run]) => [`${subject}: ${name}`, run]),
  ),
);
