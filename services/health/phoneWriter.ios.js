import {
  authorizationStatusFor,
  deleteObjects,
  isHealthDataAvailable,
  requestAuthorization,
  saveQuantitySample,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import { accessOf } from '../../rules/health/healthAccess';
import { roundTo } from '../../rules/parameters';
import { createHealthWriter } from './healthWriter';

const TYPES = {
  // HealthKit's percent is a fraction of one.
  spo2: { identifier: 'HKQuantityTypeIdentifierOxygenSaturation', unit: '%', per: 100 },
  pr: { identifier: 'HKQuantityTypeIdentifierHeartRate', unit: 'count/min', per: 1 },
  rrp: { identifier: 'HKQuantityTypeIdentifierRespiratoryRate', unit: 'count/min', per: 1 },
};
const PERMISSIONS = ['unasked', 'denied', 'granted'];

export const createPhoneWriter = () =>
  createHealthWriter({
    name: 'Apple Health',

    async access() {
      if (!isHealthDataAvailable()) return accessOf('missing');
      return accessOf('available', (key) => PERMISSIONS[authorizationStatusFor(TYPES[key].identifier)]);
    },

    requestPermission: () => requestAuthorization({ toShare: Object.values(TYPES).map((type) => type.identifier) }),

    // An app's health permissions are in the Health app, not on its own page in Settings.
    openSettings: () => Linking.openURL('x-apple-health://'),

    async saveRecord({ id, key, value, at, version }) {
      const { identifier, unit, per } = TYPES[key];
      // Only these long key names make a second write replace the first.
      const metadata = { HKMetadataKeySyncIdentifier: id, HKMetadataKeySyncVersion: version };
      const instant = new Date(at);
      return Boolean(await saveQuantitySample(identifier, unit, roundTo(value / per, 4), instant, instant, metadata));
    },

    // Without a `value` this would delete every record that the app has written of the type.
    deleteRecord: ({ id, key }) =>
      deleteObjects(TYPES[key].identifier, { metadata: { withMetadataKey: 'HKMetadataKeySyncIdentifier', value: id } }),
  });
