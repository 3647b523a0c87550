import { createStore } from 'zustand/vanilla';
import { refuseIf } from '../rules/errors';
import { hasRrpOrPvi } from '../rules/readings';

/** The source's status, and `device`: the sensor that the app remembers. */
export const createSensorStore = ({ database, clock, sensorSource, system }, stores) =>
  createStore((set, get) => {
    const known = new Map();

    const refuseWhileRecording = (action) =>
      refuseIf(stores.recorder.getState().isRunning() && `Stop the recording before you ${action}.`);

    async function remember(device) {
      known.set(device.id, device);
      set({ device });
      try {
        await Promise.all([database.devices.save(device), stores.preferences.getState().save('sensorId', device.id)]);
      } catch (error) {
        stores.notices.getState().report('The sensor’s details were not saved', error);
      }
    }

    sensorSource.onStatus((status) => {
      const before = get();
      set(status);
      if (status.link !== 'connected' || (before.link === 'connected' && before.firmware === status.firmware)) return;
      const { id, name, model } = status.sensor;
      const { firmware = null, reportsRrpOrPvi = false } = known.get(id) ?? {};
      remember({
        id,
        name,
        model,
        lastConnectedAt: clock.now(),
        firmware: status.firmware ?? firmware,
        reportsRrpOrPvi,
      });
    });

    return {
      ...sensorSource.getStatus(),
      device: null,
      pairingId: null,

      /** After the preferences, which say which sensor is remembered. */
      async load() {
        for (const device of await database.devices.list()) known.set(device.id, device);
        set({ device: known.get(stores.preferences.getState().sensorId) ?? null });
      },

      requestAccess: sensorSource.requestAccess,
      openSettings: system.openAppSettings,
      stopScan: sensorSource.stopScan,
      reportsRrpOrPvi: (id) => known.get(id)?.reportsRrpOrPvi ?? false,

      /** Not while recording, because a scan holds up reconnecting. */
      async startScan() {
        if (!stores.recorder.getState().isRunning()) await sensorSource.scan();
      },

      async followRemembered(options) {
        const { device } = get();
        if (device) await sensorSource.follow({ id: device.id, name: device.name, model: device.model }, options);
      },

      /** Follows a sensor that is known without a scan. */
      async follow(sensor) {
        refuseWhileRecording('change sensor');
        await sensorSource.follow(sensor);
      },

      /** Gives the source's outcome. Where pairing fails, the sensor that was remembered stays so. */
      async pair(id) {
        if (get().pairingId) return 'cancelled';
        refuseWhileRecording('change sensor');
        set({ pairingId: id });
        const outcome = await sensorSource.connect(id);
        set({ pairingId: null });
        if (get().link === 'idle') get().followRemembered();
        return outcome;
      },

      async forget() {
        refuseWhileRecording('forget the sensor');
        sensorSource.disconnect();
        try {
          await stores.preferences.getState().save('sensorId', null);
          set({ device: null });
        } catch (error) {
          get().followRemembered();
          throw error;
        }
      },

      /** The RRp and PVI cards come with the first such value, and then stay for that sensor. */
      noteReading(reading) {
        const { device } = get();
        if (device && !device.reportsRrpOrPvi && hasRrpOrPvi(reading)) remember({ ...device, reportsRrpOrPvi: true });
      },
    };
  });
