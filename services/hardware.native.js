import { createPhoneWriter } from './health/phoneWriter';
import { createBleRadio } from './sensor/bleRadio';

export const hardware = { createRadio: createBleRadio, createHealthWriter: createPhoneWriter };
