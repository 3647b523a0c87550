// react-native-notify-kit 10.7 on Android, as far as its foreground service goes, with the habits of its source.
import { Platform } from 'react-native';
import { bluetooth } from './blePlx';
import { life } from './life';

export const AndroidImportance = { LOW: 2 };
export const AndroidVisibility = { PUBLIC: 1 };
export const AuthorizationStatus = { DENIED: 0, AUTHORIZED: 1 };
export const EventType = { DISMISSED: 0, PRESS: 1 };

const RUNNER_START_MS = 40;

/** The system's side of the service. `misuse` lists what would crash the app, or leave a task running for ever. */
export const foregroundHost = {
  reset({ inBackground = () => false } = {}) {
    Object.assign(this, {
      inBackground,
      manifestHasType: true,
      notificationsAllowed: Platform.Version < 33,
      answersPromptWith: true,
      prompts: 0,
      channels: new Set(),
      misuse: [],
    });
    this.appDied();
  },

  /** The service does not start again after a kill. */
  appDied() {
    Object.assign(this, { running: false, notification: null, pendingRunners: 0, runner: null });
    Object.assign(this, { onBackgroundEvent: null, onForegroundEvent: null });
  },

  emit(type) {
    const listener = this.inBackground() ? this.onBackgroundEvent : this.onForegroundEvent;
    if (!listener) this.misuse.push('An event found no handler.');
    return listener?.({ type, detail: { notification: this.notification } });
  },
};

const host = foregroundHost;
const needsType = () => Platform.Version >= 34;

/** Android hands a service its commands later, and in order. */
function command(run) {
  const launch = life.launches;
  life.after(RUNNER_START_MS, () => life.alive && launch === life.launches && run());
}

function begin(notification) {
  if (needsType() && !bluetooth.permitted) return host.misuse.push('Crash: started without Bluetooth permission.');
  host.notification = host.notificationsAllowed ? notification : null;
  if (host.running) return;
  if (!host.runner) return host.misuse.push('No runner was registered.');
  host.running = true;
  host.pendingRunners += 1;
  host.runner(notification).then(
    () => Object.assign(host, { pendingRunners: host.pendingRunners - 1, notification: null }),
    () => host.misuse.push('A runner that rejects never finishes.'),
  );
}

const settings = () => ({ authorizationStatus: Number(host.notificationsAllowed) });

export default {
  registerForegroundService: (runner) => void (host.runner = runner),
  onBackgroundEvent: (listener) => void (host.onBackgroundEvent = listener),
  onForegroundEvent: (listener) => void (host.onForegroundEvent = listener),

  createChannel({ id, name }) {
    if (!id || !name) throw new Error("notifee.createChannel(*) 'channel' needs an id and a name.");
    return life.answer('notifications', () => host.channels.add(id) && id);
  },

  displayNotification(notification) {
    const { channelId, asForegroundService, timestamp = 1 } = notification.android;
    if (!channelId || !(timestamp > 0)) throw new Error("notifee.displayNotification(*) 'android' is not valid.");
    return life.answer('notifications', () => {
      if (!host.channels.has(channelId)) host.misuse.push('Crash: the channel does not exist.');
      if (!asForegroundService) host.misuse.push('An ordinary notification was shown.');
      if (needsType() && !host.manifestHasType) return;
      if (Platform.Version >= 31 && host.inBackground() && !host.running)
        throw new Error('ForegroundServiceStartNotAllowedException');
      command(() => begin(notification));
    });
  },

  stopForegroundService: () =>
    life.answer('notifications', () =>
      command(() => {
        if (needsType() && !host.manifestHasType) host.misuse.push('Crash: stopped with no type in the manifest.');
        Object.assign(host, { running: false, notification: null });
      }),
    ),

  getNotificationSettings: () => life.answer('notifications', settings),

  requestPermission: () =>
    life.answer('notifications', () => {
      if (Platform.Version < 33) return settings();
      host.prompts += 1;
      host.notificationsAllowed = host.answersPromptWith;
      return settings();
    }),
};
