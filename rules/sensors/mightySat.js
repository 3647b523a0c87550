import { crc8, littleEndian } from './framing';

const uuid = (head) => `${head}-a720-4b4f-11e4-9fe20002a5d5`;
const ABSENT_FLAG = 0x04;

function readValues(bytes) {
  const valueAt = (flagAt, value = bytes[flagAt + 1], absent = 0xff) =>
    bytes[flagAt] & ABSENT_FLAG || value === absent ? null : value;
  // Which flag means low confidence is not known, so any flag does.
  const confidenceAt = (flagAt) => (bytes[flagAt] === 0 ? 'high' : 'low');

  const spo2 = valueAt(7) || null;
  const pr = valueAt(9) || null;
  const pi = valueAt(13, littleEndian(bytes, 14), 0xffff);
  return {
    spo2,
    pr,
    pi: pi === null ? null : pi / 100,
    rrp: valueAt(16),
    rrpConf: confidenceAt(16),
    pvi: valueAt(11),
    pviConf: confidenceAt(11),
    signalOk: spo2 !== null && pr !== null && [3, 4, 5, 6, 7, 9].every((at) => bytes[at] === 0),
  };
}

function createReader() {
  let level = 0;

  /** Whether points are signed is not known; following the shorter step modulo 256 is right either way. */
  function readPleth(bytes) {
    const pleth = [];
    for (let at = 4; at < 18; at += 2) {
      level += ((bytes[at] - level + 128) & 0xff) - 128;
      pleth.push(level);
    }
    return { pleth };
  }

  return (bytes) => {
    if (bytes.length !== 19) return null;
    if (bytes[2] === 0x05) return readValues(bytes);
    return bytes[2] === 0x04 ? readPleth(bytes) : null;
  };
}

export const mightySat = {
  model: 'extended',
  product: 'Masimo MightySat',
  advertisedName: /MightySat/i,
  service: uuid('54c21000'),
  notifyOn: uuid('54c21002'),
  connectHint: 'It will not connect while the Masimo app holds it, so close that app and try again.',
  startUp: {
    writeTo: uuid('54c21001'),
    query: [0x77, 0x02, 0x01, 0x07],
    isAnswer: (bytes) => bytes[2] === 0x01,
    start: [0x77, 0x05, 0x03, 0x1f, 0x00, 0x03, 0xd6],
  },
  framing: {
    start: [0x77],
    lengthAt: 1,
    checkedFrom: 2,
    checksum: crc8((register) => (register & 0x80 ? (register << 1) ^ 0x07 : register << 1)),
  },
  createReader,
};
