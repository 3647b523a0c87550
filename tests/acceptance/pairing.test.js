// On both platforms.
// Pairing and the sensor report, with the real adapter behind the screens.
import { AccessibilityInfo } from 'react-native';
import Share from 'react-native-share';
import { bluetooth } from '../fakes/blePlx';
import { readFile } from '../fakes/fileSystem';
import { FRAME, onboard } from './flows';
import { createPhoneApp, withPhoneApp } from './phoneApp';

withPhoneApp();

const app = createPhoneApp();

async function searchFor(options) {
  await app.launch({ demo: false });
  const sensor = bluetooth.add({ name: 'OxySmart 1234', ...options });
  await onboard(app);
  await app.wait(1000);
  return sensor;
}

async function pairWith(options) {
  const sensor = await searchFor(options);
  await app.press(/^OxySmart 1234/);
  await app.wait(500);
  return sensor;
}

test('a signal of unknown strength is not called strong', async () => {
  await searchFor({ rssi: null });
  app.sees('Signal unknown');
});

test('a failure to connect is spoken, and goes with the next search', async () => {
  bluetooth.leave(await searchFor());
  await app.press(/^OxySmart 1234/);
  await app.wait(25_000);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringMatching(/^Could not connect/));
  app.sees(/^Could not connect to OxySmart 1234/);
  await app.press('Search again');
  await app.wait(16_000);
  app.doesNotSee(/Could not connect/);
});

test('a scan that cannot start is not put down to searching too often', async () => {
  await app.launch({ demo: false, prepare: () => Object.assign(bluetooth, { scanFailure: 600 }) });
  await onboard(app);
  await app.wait(1000);
  app.sees('The search failed');
});

test('turning Bluetooth on brings the paired sensor back without waiting out the search', async () => {
  await pairWith();
  await app.perform(() => bluetooth.setPower(false));
  await app.press('Turn on Bluetooth');
  await app.perform(() => bluetooth.setPower(true));
  for (let step = 0; step < 20; step++) {
    await app.wait(50);
    app.doesNotSee('No sensor found');
  }
  app.sees('Connected');
});

test('Settings shares the report, with raw data only the one time that it is ticked', async () => {
  const sensor = await pairWith({ firmware: '1.2.3' });
  await app.perform(() => sensor.send(FRAME));
  await app.tab('Settings');
  await app.press(/^Sensor,/);
  const share = async () => {
    await app.press('Share sensor report');
    return String(readFile(Share.open.mock.lastCall[0].url));
  };

  await app.toggle('Add raw data');
  expect(await share()).toMatch(/"hex":"aa55/);
  const plain = await share();
  expect(plain).toMatch(/system: (iOS|Android API) 34.*firmware: 1\.2\.3.*link: connected/s);
  expect(plain).not.toMatch(/hex/);

  // Nor does a tick wait for whoever comes next.
  await app.toggle('Add raw data');
  await app.press('Back');
  await app.press(/^Sensor,/);
  app.offersSwitch('Add raw data', false);
});
