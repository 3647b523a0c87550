import { crc8, littleEndian } from './framing';

const SPOT_CHECK_MODE = 1;
const MENU_MODE = 3;
const FIRST_FINISHED_STAGE = 3;

function createReader() {
  // Once a spot check has finished, the values may be its held result.
  let holdsResult = false;

  function readValues(bytes) {
    const spo2 = bytes[5] || null;
    const pr = littleEndian(bytes, 6) || null;
    const signalOk = spo2 !== null && pr !== null && bytes[9] === 0 && !holdsResult;
    return { spo2, pr, pi: bytes[8] / 10 || null, rrp: null, pvi: null, signalOk };
  }

  function readMode(bytes) {
    // While its menu is open, the mode has yet to be chosen.
    if (bytes[5] === MENU_MODE) return {};
    const spotCheck = bytes[5] === SPOT_CHECK_MODE;
    holdsResult = spotCheck && bytes[6] >= FIRST_FINISHED_STAGE;
    return { spotCheck };
  }

  return (bytes) => {
    const is = (group, type, length) => bytes[2] === group && bytes[4] === type && bytes.length === length;
    if (is(0x0f, 0x02, 11)) return { pleth: bytes.slice(5, 10).map((point) => point & 0x7f) };
    if (is(0x0f, 0x01, 12)) return readValues(bytes);
    if (is(0x0f, 0x21, 10)) return readMode(bytes);
    return is(0xf0, 0x03, 7) ? { battery: Math.min(3, bytes[5]) / 3 } : null;
  };
}

export const pc60fw = {
  model: 'basic',
  product: 'Wellue PC-60FW',
  advertisedName: /^(PC-60F|KS-60FW|OxySmart)/i,
  service: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  notifyOn: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  connectHint: 'It turns itself off without a finger, so put it on and try again.',
  turnsItselfOff: true,
  framing: {
    start: [0xaa, 0x55],
    lengthAt: 3,
    checkedFrom: 0,
    checksum: crc8((register) => (register & 1 ? (register >> 1) ^ 0x8c : register >> 1)),
  },
  createReader,
};
