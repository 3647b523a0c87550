// What is typed is saved, or the user is told that it was not, however they leave.
import { getCalendars } from 'expo-localization';
import { AccessibilityInfo } from 'react-native';
import { disk } from '../fakes/disk';
import { EMPTY_HISTORY, getLive, onboard, record } from './flows';
import { createPhoneApp, withPhoneApp } from './phoneApp';

withPhoneApp();

const app = createPhoneApp();
const FOCUSED = { stay: true };

async function openSession() {
  await app.tab('History');
  await app.press(/^Reading · /);
}

describe('a note', () => {
  beforeEach(async () => {
    await getLive(app);
    await record(app, [5]);
    await openSession();
  });

  test('outlives the app, with the field still in focus', async () => {
    await app.type('Note', 'Slept badly', FOCUSED);
    await app.relaunch();
    await openSession();
    app.holds('Note', 'Slept badly');
  });

  test('is shared as it stands, without words that were erased, and so is a tag', async () => {
    await app.type('Note', 'Slept badly, private');
    await app.type('Note', 'Slept badly', FOCUSED);
    await app.press('More tags');
    await app.press('New tag');
    await app.type('New tag', 'Sauna', FOCUSED);
    await app.press('Share');
    await app.toggle('Include note');
    await app.toggle('Include tags');
    const { message } = await app.share();
    for (const words of ['Note: Slept badly\n', 'Sauna']) expect(message).toContain(words);
  });

  test('stops at 500 characters, keeps them, and says that it is full or has cut a paste', async () => {
    const full = 'z'.repeat(500);
    await app.type('Note', `${full} and more`);
    app.sees('Saved. What you added was cut to fit 500 characters.');
    await app.type('Note', `${full}y`, FOCUSED);
    app.sees('Saved. The note is full, at 500 characters.');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('The note is full, at 500 characters.');
    await app.relaunch();
    await openSession();
    app.holds('Note', full);
  });

  test('that cannot be stored is reported on leaving, and does not keep a deleted session on screen', async () => {
    disk.capacity = 0;
    await app.type('Note', 'Slept badly', FOCUSED);
    await app.press('Share');
    app.notifies('Your note is not saved');
    await app.press('Back');
    disk.capacity = Infinity;
    await app.press(/^Delete/);
    await app.press('Delete');
    app.sees(EMPTY_HISTORY);
  });

  test('that is left unsaved is listed as far as it was stored', async () => {
    await app.type('Note', 'Slept', FOCUSED);
    disk.capacity = 0;
    await app.type('Note', 'Slept badly', FOCUSED);
    await app.press('Back');
    await app.press('Leave');
    app.shows('excerpt', /^Slept$/);
  });

  test('and its session are listed by the 24-hour clock once the phone is switched to it', async () => {
    await app.press('Back');
    app.shows('session-row', /\d\s[AP]M/);
    await app.setAppState('background');
    getCalendars.mockReturnValueOnce([{ uses24hourClock: true }]);
    await app.setAppState('active');
    app.shows('session-row', /^(?!.*[AP]M).*\d\d:\d\d/);
  });
});

test('a tag that is still being typed is saved on leaving the screen, or the user is told', async () => {
  const leaveWhileTyping = async (text) => {
    await app.press('New tag');
    await app.type('New tag', text, FOCUSED);
    await app.tab('History');
  };
  await getLive(app);
  await record(app, [6]);
  await app.press('More tags');
  await leaveWhileTyping('Sauna');
  app.shows('session-row', /Sauna/);
  await app.tab('Live');
  await leaveWhileTyping('x'.repeat(25));
  app.notifies('Your tag is not saved');
});

test('a limit is saved on going to the background', async () => {
  await getLive(app);
  await app.press('Thresholds');
  await app.type('Pulse high limit', '99', FOCUSED);
  await app.setAppState('background');
  await app.relaunch();
  await app.press('Thresholds');
  app.holds('Pulse high limit', '99');
});

test('a name of one letter under a heap of marks is refused, and the error is spoken', async () => {
  await app.launch();
  await expect(onboard(app, { name: `a${'\u0301'.repeat(1e5)}` })).rejects.toThrow('Device Pairing');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringMatching(/^A name can have 30/));
});
