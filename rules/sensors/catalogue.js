import { mightySat } from './mightySat';
import { pc60fw } from './pc60fw';

export const SENSORS = [pc60fw, mightySat];

export const sensorOfModel = (model) => SENSORS.find((sensor) => sensor.model === model);

/** `{ name, model }` if one of a peripheral's names is that of a supported sensor, otherwise null. */
export function recognise(names) {
  for (const name of names) {
    const sensor = name && SENSORS.find(({ advertisedName }) => advertisedName.test(name));
    if (sensor) return { name, model: sensor.model };
  }
  return null;
}
