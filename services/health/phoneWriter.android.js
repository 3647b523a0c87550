import { Linking } from 'react-native';
import {
  deleteRecordsByUuids,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  requestPermission,
} from 'react-native-health-connect';
import { accessOf } from '../../rules/health/healthAccess';
import { createHealthWriter } from './healthWriter';

const STORE_STATES = { 1: 'missing', 2: 'needsUpdate', 3: 'available' };
const STORE_LISTING = 'market://details?id=com.google.android.apps.healthdata';
const REFUSALS = ['PERMISSION_ERROR', 'ARGUMENT_VALIDATION_ERROR'];
const ACTIVELY_RECORDED = 1;
const UNKNOWN_DEVICE = 0;

const iso = (at) => new Date(at).toISOString();

const TYPES = {
  spo2: { recordType: 'OxygenSaturation', fields: (value, at) => ({ time: iso(at), percentage: value }) },
  pr: {
    recordType: 'HeartRate',
    // This type has no instant, and it cuts off decimals.
    fields: (value, at) => ({
      startTime: iso(at),
      endTime: iso(at + 1000),
      samples: [{ time: iso(at), beatsPerMinute: Math.round(value) }],
    }),
  },
  rrp: { recordType: 'RespiratoryRate', fields: (value, at) => ({ time: iso(at), rate: value }) },
};

const storeState = async () => STORE_STATES[await getSdkStatus()] ?? 'missing';

// The quota's error has no code of its own: it shares one with an unknown id, or from Android 14 with a lost service.
const isQuota = (error) => /quota|rate limit/i.test(error.message);

/** Gives whether Health Connect took the delete. Some versions answer an unknown id as they do a lost connection. */
const tryDelete = (key, id) =>
  deleteRecordsByUuids(TYPES[key].recordType, [], [id]).then(
    () => true,
    (error) => (error.code === 'UNDERLYING_ERROR' && !isQuota(error) ? false : Promise.reject(error)),
  );

export const createPhoneWriter = () =>
  createHealthWriter({
    name: 'Health Connect',

    async access() {
      const state = await storeState();
      if (state !== 'available') return accessOf(state);
      await initialize();
      const writable = (await getGrantedPermissions()).filter(({ accessType }) => accessType === 'write');
      const isGranted = (key) => writable.some(({ recordType }) => recordType === TYPES[key].recordType);
      return accessOf(state, (key) => (isGranted(key) ? 'granted' : 'lacking'));
    },

    requestPermission: () =>
      requestPermission(Object.values(TYPES).map(({ recordType }) => ({ accessType: 'write', recordType }))),

    async openSettings() {
      if ((await storeState()) === 'available') openHealthConnectSettings();
      else await Linking.openURL(STORE_LISTING);
    },

    async saveRecord({ id, key, value, at, version }) {
      const { recordType, fields } = TYPES[key];
      const metadata = {
        clientRecordId: id,
        clientRecordVersion: version,
        recordingMethod: ACTIVELY_RECORDED,
        device: { type: UNKNOWN_DEVICE },
      };
      await insertRecords([{ recordType, ...fields(value, at), metadata }]);
      return true;
    },

    async deleteRecord({ id, key }) {
      if (await tryDelete(key, id)) return;
      // If the store answers in between, and then says the same, it has no such record.
      await getGrantedPermissions();
      await tryDelete(key, id);
    },

    outcomeOf(error) {
      if (isQuota(error)) return 'throttled';
      return REFUSALS.includes(error.code) ? 'refused' : 'error';
    },
  });
