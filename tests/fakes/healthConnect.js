// react-native-health-connect 4.
import { Platform } from 'react-native';
import { healthStore } from './healthStore';
import { life } from './life';

const KEYS = { OxygenSaturation: 'spo2', HeartRate: 'pr', RespiratoryRate: 'rrp' };
const QUOTA_MS = 15 * 60_000;
let prompting = false;

const coded = (code, message = code) => Object.assign(new Error(message), { code });
const errorFor = (cause) => coded(cause === 'denied' ? 'PERMISSION_ERROR' : 'IO_EXCEPTION');
const keyOf = (recordType) => KEYS[recordType] ?? healthStore.crash(`unknown record type ${recordType}`);

function requireClient() {
  if (healthStore.state !== 'available') throw coded('SERVICE_UNAVAILABLE');
  if (!healthStore.initialized) throw coded('CLIENT_NOT_INITIALIZED');
}

/** Inserts and deletes share one quota. Up to Android 13, its error has the code that an unknown id has. */
function spendQuota() {
  const { callTimes, quota, now } = healthStore;
  while (callTimes[0] <= now() - QUOTA_MS) callTimes.shift();
  if (callTimes.length < quota) return void callTimes.push(now());
  throw Platform.Version < 34
    ? coded('UNDERLYING_ERROR', 'Request rejected. Rate limited request quota has been exceeded.')
    : coded('SERVICE_UNAVAILABLE', 'API call quota exceeded, availableQuota: 0.0 requested: 1');
}

const granted = () =>
  Object.keys(KEYS)
    .filter((recordType) => healthStore.permissions[KEYS[recordType]] === 'granted')
    .map((recordType) => ({ accessType: 'write', recordType }));

export const getSdkStatus = () =>
  life.answer('health status', () => ({ missing: 1, needsUpdate: 2, available: 3 })[healthStore.state]);

export const initialize = () =>
  life.answer('health initialize', () => {
    if (healthStore.state !== 'available') throw coded('SERVICE_UNAVAILABLE');
    return (healthStore.initialized = true);
  });

export const getGrantedPermissions = () =>
  life.answer('health permissions', () => {
    requireClient();
    return granted();
  });

/** After two denials the prompt no longer shows, and the answer is what was granted before. */
export async function requestPermission(permissions) {
  if (prompting) healthStore.crash('two permission requests at once');
  prompting = true;
  const answer = life.answer('health prompt', () => {
    requireClient();
    if (healthStore.denials >= 2) return granted();
    healthStore.prompts += 1;
    for (const { accessType, recordType } of permissions) {
      if (accessType !== 'write') healthStore.crash('read permission was asked for');
      const key = keyOf(recordType);
      if (healthStore.grantsWhenAsked.includes(key)) healthStore.permissions[key] = 'granted';
    }
    if (granted().length < permissions.length) healthStore.denials += 1;
    return granted();
  });
  return answer.finally(() => {
    prompting = false;
  });
}

export function openHealthConnectSettings() {
  if (healthStore.state !== 'available') healthStore.crash('settings were opened without Health Connect');
  healthStore.settingsOpened += 1;
}

function toRecord({ recordType, metadata, ...fields }) {
  const key = keyOf(recordType);
  const raw = { spo2: fields.percentage, pr: fields.samples?.[0].beatsPerMinute, rrp: fields.rate }[key];
  const times = key === 'pr' ? [fields.startTime, fields.endTime] : [fields.time];
  if (Object.values(metadata).includes(null)) healthStore.crash('null in metadata');
  const valid =
    times.every((time) => new Date(time).toISOString() === time && Date.parse(time) <= healthStore.now()) &&
    (key !== 'pr' || times[0] < times[1]) &&
    raw >= 0 &&
    (key !== 'spo2' || raw <= 100) &&
    (metadata.recordingMethod !== 1 || metadata.device);
  if (!valid) throw coded('ARGUMENT_VALIDATION_ERROR');
  const value = key === 'pr' ? Math.trunc(raw) : raw;
  return {
    id: metadata.clientRecordId,
    version: metadata.clientRecordVersion ?? 0,
    key,
    value,
    raw,
    at: Date.parse(times[0]),
  };
}

export function insertRecords(records) {
  if (new Set(records.map(({ recordType }) => recordType)).size !== 1)
    throw new Error('All records must have the same type');
  return Promise.all(
    records.map(async (fields, place) => {
      requireClient();
      if (place === 0) spendQuota();
      if (!(await healthStore.write(toRecord(fields), errorFor))) throw coded('ARGUMENT_VALIDATION_ERROR');
      return fields.metadata.clientRecordId;
    }),
  );
}

/** It never settles for a misspelt type. Some versions reject an id that they do not know. */
export async function deleteRecordsByUuids(recordType, uuids, clientRecordIds) {
  requireClient();
  if (!KEYS[recordType]) return new Promise(() => {});
  spendQuota();
  const count = await healthStore.remove(KEYS[recordType], ({ id }) => clientRecordIds.includes(id), errorFor);
  if (healthStore.rejectsUnknownIds && count < uuids.length + clientRecordIds.length) throw coded('UNDERLYING_ERROR');
  return true;
}
