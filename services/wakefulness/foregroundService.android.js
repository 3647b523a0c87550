import { PermissionsAndroid, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import { createQueue } from '../../rules/queue';
import { createEmitter } from '../emitter';

const CHANNEL = { id: 'recording', name: 'Recording', importance: AndroidImportance.LOW, vibration: false };
// A service that cannot start may say nothing: its runner just never comes.
const RUNNER_WAIT_MS = 5000;
// Where timers do run, they come first.
const WAKE_MARGIN_MS = 10_000;

const SHARED = {
  channelId: CHANNEL.id,
  smallIcon: 'notification_icon',
  visibility: AndroidVisibility.PUBLIC,
  pressAction: { id: 'default', launchActivity: 'default' },
};

/**
 * The library can wake the app only with a notification. The app removes it as it wakes, so the user sees it only if
 * the app has been killed.
 */
const WAKE_UP = { id: 'wake-up', title: 'Recording ended', body: 'Tap to open', android: SHARED };

/** The system counts the elapsed time itself. A lock screen is public, so there is no name or value here. */
const notificationOf = ({ title, startedAt }) => ({
  id: 'recording',
  title,
  body: 'Tap to open',
  android: {
    ...SHARED,
    asForegroundService: true,
    timestamp: startedAt,
    showTimestamp: true,
    showChronometer: true,
    onlyAlertOnce: true,
    autoCancel: false,
  },
});

/** From Android 14 on, starting without it crashes the app. */
const hasBluetoothPermission = async () =>
  Platform.Version < 34 || PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);

/** Android's foreground service. It keeps the process from being frozen, and on most phones keeps timers going. */
export function createForegroundService({ clock }) {
  const opens = createEmitter();
  const wakes = createEmitter();
  const inTurn = createQueue();
  let wanted = null;
  let onRunning = null;
  let finishRunner = null;
  let hasAsked = false;

  // The service is stopped only from inside its runner, because stopping a service that never started crashes the app.
  notifee.registerForegroundService(async () => {
    if (wanted) {
      await new Promise((resolve) => {
        finishRunner = resolve;
        onRunning();
      });
    }
    await notifee.stopForegroundService().catch(() => {});
  });

  async function onEvent({ type, detail }) {
    if (type === EventType.PRESS) opens.emit();
    if (type === EventType.DELIVERED && detail.notification?.id === WAKE_UP.id) wakes.emit();
  }
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);

  async function show() {
    await notifee.createChannel(CHANNEL);
    if (wanted) await notifee.displayNotification(notificationOf(wanted));
  }

  /** The service runs whatever the answer. Its notification shows only if it is posted again after a yes. */
  async function askToNotify() {
    const isAllowed = ({ authorizationStatus }) => authorizationStatus === AuthorizationStatus.AUTHORIZED;
    hasAsked = true;
    if (!isAllowed(await notifee.getNotificationSettings()) && isAllowed(await notifee.requestPermission()))
      await show();
  }

  /** An alarm that need not be exact takes no permission. Without one, the session ends when the app is next opened. */
  function wakeAfter(ms) {
    const timestamp = Math.round(clock.now() + ms + WAKE_MARGIN_MS);
    const trigger = {
      type: TriggerType.TIMESTAMP,
      timestamp,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    };
    inTurn(() =>
      ms === null ? notifee.cancelNotification(WAKE_UP.id) : notifee.createTriggerNotification(WAKE_UP, trigger),
    ).catch(() => {});
  }

  // An alarm outlives a kill.
  wakeAfter(null);

  return {
    onOpen: opens.on,
    onWake: wakes.on,
    wakeAfter,

    async start(notice) {
      const isTakenOver = finishRunner && notice.title !== wanted.title;
      wanted = notice;
      if (isTakenOver) show().catch(() => {});
      if (finishRunner) return true;
      const running = new Promise((resolve) => (onRunning = resolve));
      try {
        if (!(await hasBluetoothPermission())) return false;
        await show();
        await clock.within(RUNNER_WAIT_MS, running);
      } catch {
        return finishRunner !== null;
      }
      if (wanted?.mayAsk && !hasAsked) askToNotify().catch(() => {});
      return true;
    },

    stop() {
      finishRunner?.();
      onRunning?.();
      wanted = finishRunner = null;
    },
  };
}
