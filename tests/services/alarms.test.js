import { createPhone } from '../support/phone';

/** Gives what a screen reader is told, as `SECOND KEY SIDE`. */
async function listen() {
  const phone = await createPhone().setUp();
  const start = phone.time.awake;
  const heard = [];
  phone.stores.alarms.subscribe(({ toSpeak }, before) => {
    if (toSpeak === before.toSpeak) return;
    const second = Math.floor((phone.time.awake - start) / 1000);
    heard.push(...toSpeak.map(({ parameter, side }) => `${second} ${parameter.key} ${side}`));
  });
  return { phone, heard };
}

test('a value that hovers at its limit is heard once a minute, and holds up no other parameter', async () => {
  const { phone, heard } = await listen();
  await phone.stream(130, (second) => ({ spo2: second % 2 ? 90 : 89, pr: second >= 10 ? 130 : 64 }));
  expect(heard).toEqual(['0 spo2 low', '10 pr high', '60 spo2 low', '120 spo2 low']);
});

test('an alarm that comes on within the minute is heard once that is over, if it is still on', async () => {
  const { phone, heard } = await listen();
  await phone.stream(130, (second) => ({ pr: second < 5 ? 130 : 30, spo2: [0, 20].includes(second) ? 85 : 97 }));
  expect(heard).toEqual(['0 spo2 low', '0 pr high', '60 pr low']);
});

test('an alarm that comes on in the background is heard on coming back', async () => {
  const { phone, heard } = await listen();
  await phone.state('recorder').start();
  phone.setForeground(false);
  await phone.stream(5, { spo2: 85 });
  phone.setForeground(true);
  await phone.stream(5, { spo2: 85 });
  expect(heard).toEqual(['5 spo2 low']);
});
