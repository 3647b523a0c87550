// @kingstinct/react-native-healthkit 16.
import { healthStore } from './healthStore';
import { life } from './life';

const TYPES = {
  HKQuantityTypeIdentifierOxygenSaturation: {
    key: 'spo2',
    unit: '%',
    max: 1,
    toShown: (value) => Math.round(value * 1000) / 10,
  },
  HKQuantityTypeIdentifierHeartRate: { key: 'pr', unit: 'count/min', max: 300, toShown: (value) => value },
  HKQuantityTypeIdentifierRespiratoryRate: { key: 'rrp', unit: 'count/min', max: 100, toShown: (value) => value },
};

// Its errors have no code, and may have no text.
const bareError = () => new Error('');

const typeOf = (identifier) => TYPES[identifier] ?? healthStore.crash(`unknown type ${identifier}`);

export const isHealthDataAvailable = () => healthStore.state === 'available';

export const authorizationStatusFor = (identifier) =>
  ['unasked', 'denied', 'granted'].indexOf(healthStore.permissions[typeOf(identifier).key]);

/** Prompts only for what it has never asked, and resolves true whatever the answer. */
export const requestAuthorization = ({ toShare, toRead = [] }) =>
  life.answer('health prompt', () => {
    if (toRead.length > 0) healthStore.crash('read permission was asked for');
    healthStore.prompts += 1;
    for (const { key } of toShare.map(typeOf)) {
      if (healthStore.permissions[key] !== 'unasked') continue;
      healthStore.permissions[key] = healthStore.grantsWhenAsked.includes(key) ? 'granted' : 'denied';
    }
    return true;
  });

export async function saveQuantitySample(identifier, unit, value, start, end, metadata = {}) {
  const type = typeOf(identifier);
  const { HKMetadataKeySyncIdentifier: id, HKMetadataKeySyncVersion: version } = metadata;
  if (unit !== type.unit) healthStore.crash(`wrong unit ${unit}`);
  if (!(value >= 0 && value <= type.max)) healthStore.crash(`${value} is out of scale for ${type.key}`);
  if (!(typeof start.getTime === 'function' && start <= end)) healthStore.crash('invalid dates');
  if ((id === undefined) !== (version === undefined)) healthStore.crash('a sync key without its partner');

  const record = { id, version, key: type.key, value: type.toShown(value), raw: value, at: start.getTime() };
  return (await healthStore.write(record, bareError)) ? { uuid: id } : undefined;
}

/** With no `value`, it matches every record that has the key. */
export async function deleteObjects(identifier, { metadata }) {
  if (!metadata) throw new Error('Unable to create predicate for deleting objects');
  const { withMetadataKey, value } = metadata;
  const matches = ({ id }) => withMetadataKey === 'HKMetadataKeySyncIdentifier' && id && (value ?? id) === id;
  return healthStore.remove(typeOf(identifier).key, matches, bareError);
}
