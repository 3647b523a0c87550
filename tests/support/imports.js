import { fileSystem } from '../fakes/fileSystem';

/** Moves time on until the import waits for the user. */
export const untilImportRests = (phone) =>
  phone.until(
    new Promise((resolve) => {
      const rests = ({ step }) => ['idle', 'asking', 'preview', 'done'].includes(step);
      if (rests(phone.state('importing'))) return resolve();
      const stop = phone.stores.importing.subscribe((state) => rests(state) && resolve(stop()));
    }),
  );

/** The user picks `files`. Gives the store's state at its first question, or at its preview. */
export async function pickToImport(phone, files) {
  fileSystem.picks = files;
  phone.state('importing').pick();
  await untilImportRests(phone);
  return phone.state('importing');
}

/**
 * The user picks `files` and agrees. They answer a question about dates with `dateOrder`, or cancel without one. Gives the
 * number of sessions `added`, and the `problems` in words.
 */
export async function importFrom(phone, files, dateOrder) {
  const { answer, confirm, cancel } = await pickToImport(phone, files);
  while (dateOrder && phone.state('importing').step === 'asking') {
    answer(dateOrder);
    await untilImportRests(phone);
  }
  const { preview, question } = phone.state('importing');
  await phone.until(confirm());
  const { outcome, problem } = phone.state('importing');
  cancel();

  const problems = ((outcome ?? preview)?.problems ?? []).map(({ file, cause }) => `${file.name}: ${cause}`);
  if (question) problems.push(`${question.name}: ${question.text} could have the day or the month first.`);
  return { added: outcome?.added ?? 0, problems: problem ? [...problems, problem] : problems };
}
