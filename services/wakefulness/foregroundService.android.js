import { PermissionsAndroid, Platform } from 'react-native';
import notifee, { AndroidImportance, AndroidVisibility, AuthorizationStatus, EventType } from 'react-native-notify-kit';
import { createEmitter } from '../emitter';

const CHANNEL = { id: 'recording', name: 'Recording', importance: AndroidImportance.LOW, vibration: false };
// A service that cannot start may say nothing: its runner just never comes.
const RUNNER_WAIT_MS = 5000;

/** The system counts the elapsed time itself. A lock screen is public, so there is no name or value here. */
const notificationOf = ({ title, startedAt }) => ({
  id: 'recording',
  title,
  body: 'Tap to open',
  android: {
    channelId: CHANNEL.id,
    asForegroundService: true,
    smallIcon: 'notification_icon',
    visibility: AndroidVisibility.PUBLIC,
    timestamp: startedAt,
    showTimestamp: true,
    showChronometer: true,
    onlyAlertOnce: true,
    autoCancel: false,
    pressAction: { id: 'default', launchActivity: 'default' },
  },
});

/** From Android 14 on, starting without it crashes the app. */
const hasBluetoothPermission = async () =>
  Platform.Version < 34 || PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);

/** Android's foreground service. It keeps the process from being frozen, and timers run while its runner is pending. */
export function createForegroundService({ clock }) {
  const opens = createEmitter();
  let wanted = null;
  let onRunning = null;
  let finishRunner = null;
  let hasAsked = false;

  // Only a runner stops the service, because stopping one that could not start crashes too.
  notifee.registerForegroundService(async () => {
    if (wanted) {
      await new Promise((resolve) => {
        finishRunner = resolve;
        onRunning();
      });
    }
    await notifee.stopForegroundService().catch(() => {});
  });

  const onEvent = async ({ type }) => type === EventType.PRESS && opens.emit();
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

  return {
    onOpen: opens.on,

    async start(notice) {
      wanted = notice;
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
