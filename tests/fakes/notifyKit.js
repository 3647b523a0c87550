// react-native-notify-kit 10.7 on Android, as far as its foreground service goes, with the habits of its source.
import { Platform } from 'react-native';
import { bluetooth } from './blePlx';
import { life } from './life';

export const AndroidImportance = { LOW: 2 };
export const AndroidVisibility = { PUBLIC: 1 };
export const AuthorizationStatus = { DENIED: 0, AUTHORIZED: 1 };
export const EventType = { DISMISSED: 0, PRESS: 1, DELIVERED: 3 };
export const TriggerType = { TIMESTAMP: 0 };
export const AlarmType = { SET_AND_ALLOW_WHILE_IDLE: 1 };

const RUNNER_START_MS = 40;
// An alarm that is not exact comes late on a phone that dozes.
const ALARM_DELAY_MS = 9 * 60_000;

/** The system's side of the service. `misuse` lists what would crash the app, or leave a task running for ever. */
export const foregroundHost = {
  reset({ inBackground = () => false, now = Date.now } = {}) {
    Object.assign(this, {
      inBackground,
      now,
      /** By id: the function that cancels each alarm, and the ordinary notifications in view. Both outlive the app. */
      alarms: new Map(),
      shown: new Set(),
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

  emit(type, notification = this.notification) {
    const listener = this.inBackground() ? this.onBackgroundEvent : this.onForegroundEvent;
    if (!listener) this.misuse.push('An event found no handler.');
    return listener?.({ type, detail: { notification } });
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

  createTriggerNotification(notification, { timestamp, alarmManager }) {
    if (!(timestamp > host.now())) throw new Error("notifee.createTriggerNotification(*) 'timestamp' is in the past.");
    if (alarmManager?.type !== AlarmType.SET_AND_ALLOW_WHILE_IDLE) host.misuse.push('This alarm would not come.');
    const { id } = notification;
    function deliver() {
      host.alarms.delete(id);
      // Without the permission the library shows nothing, and tells nobody.
      if (!host.notificationsAllowed) return;
      host.shown.add(id);
      if (life.alive) host.emit(EventType.DELIVERED, notification);
    }
    return life.answer('notifications', () => {
      host.alarms.get(id)?.();
      host.alarms.set(id, life.after(timestamp - host.now() + ALARM_DELAY_MS, deliver));
    });
  },

  cancelNotification: (id) =>
    life.answer('notifications', () => {
      host.alarms.get(id)?.();
      host.alarms.delete(id);
      host.shown.delete(id);
    }),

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
