import { createStore } from 'zustand/vanilla';
import { sensorOfModel } from '../../rules/sensors/catalogue';
import { RAW_MS, sensorReportText } from '../../rules/sensors/sensorReport';

/** The report that Settings shares. `hasRaw` says whether there are notifications, which are held in memory only. */
export const createSensorReportStore = ({ clock, newId, sensorSource, shareSheet, eventLog, profiles, sensor }) =>
  createStore((set, get) => {
    let sender = null;
    let held = [];

    // Counted back from the last one, so that they are still there when the user gets to Settings.
    const lastMinutes = () => held.filter(({ at }) => held.at(-1).at - at <= RAW_MS);

    function clear() {
      held = [];
      set({ hasRaw: false });
    }

    sensorSource.onNotification(({ value, link }) => {
      const from = sensorSource.getStatus().sensor;
      if (from.id !== sender?.id) held = [];
      sender = from;
      const at = clock.steady();
      held.push({ at, value, link });
      if (at - held[0].at > 2 * RAW_MS) held = lastMinutes();
      if (!get().hasRaw) set({ hasRaw: true });
    });

    // They hold one person's readings.
    profiles.subscribe(({ activeId }, before) => activeId !== before.activeId && clear());

    return {
      hasRaw: false,

      /** `app` and `system` are their versions. */
      async share({ app, system, withRaw }) {
        const { model, firmware } = sensor.getState().device ?? {};
        const text = sensorReportText({
          versions: { app, system, sensor: sensorOfModel(model)?.product ?? 'none paired', firmware },
          raw: withRaw && get().hasRaw && { sensor: sender, notifications: lastMinutes() },
          events: await eventLog.read(),
        });
        const file = shareSheet.createFile({ id: newId(), name: 'sensor-report.txt', type: 'text/plain' });
        try {
          file.append(text);
        } catch (error) {
          file.discard();
          throw error;
        }
        await shareSheet.open({ subject: 'Sensor report', file });
      },
    };
  });
