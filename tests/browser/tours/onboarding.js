export default async function tour(app, inspect) {
  await app.launch();
  await inspect('Onboarding');
  await app.press('Get started');
  await inspect('Onboarding permissions');
}
