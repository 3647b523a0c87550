export default async function tour(app, inspect) {
  await app.launch();
  await inspect('Onboarding');
  await app.press('Get started');
  await inspect('Onboarding permissions');
  await app.demo('setHealthMode', 'deny');
  await app.press('Allow Demo Health');
  await app.sees(/not allowed to write/);
  await inspect('Onboarding, health denied');
}
