import { RESTING, createPhone } from '../support/phone';

let phone;
const sendMode = (...mode) => phone.sensor.notify(phone.sensor.wire.mode(...mode));

function showsNextValue() {
  phone.sensor.send(RESTING);
  return phone.state('live').reading.signalOk;
}

async function leaveAndReturn() {
  phone.setForeground(false);
  await phone.advance(5000);
  phone.setForeground(true);
  await phone.advance(2000);
}

beforeEach(async () => {
  phone = await createPhone().setUp({ model: 'basic' });
});

test('a spot check’s held result is not shown by a new link that has yet to hear the mode', async () => {
  sendMode('spotCheck', 2);
  expect(showsNextValue()).toBe(true);
  await leaveAndReturn();
  expect(showsNextValue()).toBe(false);
  sendMode('spotCheck', 5);
  expect(showsNextValue()).toBe(false);
});

test('it costs a sensor that is measuring again one reading at most', async () => {
  sendMode('spotCheck', 5);
  await leaveAndReturn();
  showsNextValue();
  expect(showsNextValue()).toBe(true);
  await leaveAndReturn();
  sendMode('continuous');
  expect(showsNextValue()).toBe(true);
  await leaveAndReturn();
  expect(showsNextValue()).toBe(true);
});
