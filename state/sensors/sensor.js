import { createStore } from 'zustand/vanilla';
import { hasRrpOrPvi } from '../../rules/samples/readings';

/** The source's status, and `device`: the sensor that the app remembers. */
export const createSensorStore = ({ database, clock, sensorSource, system, appState, notices, preferences, live }) =>
  createStore((set, get) => {
    const known = new Map();

    async function remember(device) {
      known.set(device.id, device);
      set({ device });
      try {
        await Promise.all([database.devices.save(device), preferences.getState().save('sensorId', device.id)]);
      } catch (error) {
        notices.getState().report('The sensor’s details were not saved', error);
      }
    }

    sensorSource.onStatus((status) => {
      const before = get();
      set(status);
      if (status.link !== 'connected' || (before.link === 'connected' && before.firmware === status.firmware)) return;
      const { firmware = null, reportsRrpOrPvi = false } = known.get(status.sensor.id) ?? {};
      const lastConnectedAt = clock.now();
      remember({ ...status.sensor, lastConnectedAt, firmware: status.firmware ?? firmware, reportsRrpOrPvi });
    });

    // The RRp and PVI cards come with the first such value, and then stay for that sensor.
    live.subscribe(({ reading }) => {
      const { device } = get();
      if (reading && device && !device.reportsRrpOrPvi && hasRrpOrPvi(reading))
        remember({ ...device, reportsRrpOrPvi: true });
    });

    const passOnAppState = ({ foreground }) => sensorSource.setForeground(foreground);
    passOnAppState(appState.getState());
    appState.subscribe(passOnAppState);

    return {
      ...sensorSource.getStatus(),
      device: null,
      pairingId: null,

      /** After the preferences, which say which sensor is remembered. */
      async load() {
        for (const device of await database.devices.list()) known.set(device.id, device);
        set({ device: known.get(preferences.getState().sensorId) ?? null });
      },

      requestAccess: sensorSource.requestAccess,
      openSettings: system.openAppSettings,
      startScan: sensorSource.scan,
      stopScan: sensorSource.stopScan,

      async followRemembered(options) {
        const { device } = get();
        if (device) await sensorSource.follow({ id: device.id, name: device.name, model: device.model }, options);
      },

      /** Follows a sensor that is known without a scan. */
      follow: sensorSource.follow,

      /** Gives the source's outcome. Where pairing fails, the sensor that was remembered stays so. */
      async pair(id) {
        if (get().pairingId) return 'cancelled';
        set({ pairingId: id });
        const outcome = await sensorSource.connect(id);
        set({ pairingId: null });
        if (get().link === 'idle') get().followRemembered();
        return outcome;
      },

      async forget() {
        sensorSource.disconnect();
        try {
          await preferences.getState().save('sensorId', null);
          set({ device: null });
        } catch (error) {
          get().followRemembered();
          throw error;
        }
      },
    };
  });
