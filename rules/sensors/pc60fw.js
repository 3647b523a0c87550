import { crc8, littleEndian } from './framing';

function read(bytes) {
  const is = (group, type, length) => bytes[2] === group && bytes[4] === type && bytes.length === length;
  if (is(0x0f, 0x02, 11)) return { pleth: bytes.slice(5, 10).map((point) => point & 0x7f) };
  if (is(0xf0, 0x03, 7)) return { battery: Math.min(3, bytes[5]) / 3 };
  if (!is(0x0f, 0x01, 12)) return null;

  const spo2 = bytes[5] || null;
  const pr = littleEndian(bytes, 6) || null;
  const signalOk = spo2 !== null && pr !== null && bytes[9] === 0;
  return { spo2, pr, pi: bytes[8] / 10 || null, rrp: null, pvi: null, signalOk };
}

export const pc60fw = {
  model: 'basic',
  product: 'Wellue PC-60FW',
  advertisedName: /^(PC-60F|KS-60FW)/i,
  service: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  notifyOn: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  connectHint: 'It turns itself off without a finger, so put it on and try again.',
  framing: {
    start: [0xaa, 0x55],
    lengthAt: 3,
    checkedFrom: 0,
    checksum: crc8((register) => (register & 1 ? (register >> 1) ^ 0x8c : register >> 1)),
  },
  createReader: () => read,
};
