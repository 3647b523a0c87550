import { LONG_NAME, getLive } from '../../acceptance/flows';

export default async function tour(app, inspect) {
  await getLive(app, { name: LONG_NAME, health: true });
  await app.tab('Profiles');
  await app.sees('No readings yet');
  await inspect('Profiles');
  await app.press(/^Edit Maria/);
  await inspect('Profile Edit');
}
