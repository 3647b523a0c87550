const MAX_LENGTH = 64;

/** A table-driven CRC-8 with initial value 0, over `bytes[from..to)`. `shift` advances the register by one bit. */
export function crc8(shift) {
  const table = Uint8Array.from({ length: 256 }, (_, byte) => {
    let register = byte;
    for (let bit = 0; bit < 8; bit++) register = shift(register) & 0xff;
    return register;
  });
  return (bytes, from, to) => {
    let crc = 0;
    for (let i = from; i < to; i++) crc = table[crc ^ bytes[i]];
    return crc;
  };
}

export const littleEndian = (bytes, at) => bytes[at] | (bytes[at + 1] << 8);

/**
 * Finds whole frames in notifications that split and join them anywhere.
 * A frame begins with `start`, has its remaining length at `lengthAt`, and ends with the `checksum` of its bytes
 * from `checkedFrom`.
 */
export function createFrameFinder({ start, lengthAt, checkedFrom, checksum }) {
  let buffer = [];

  function push(bytes) {
    for (const byte of bytes) buffer.push(byte);
    const frames = [];
    let at = 0;
    while (at + lengthAt < buffer.length) {
      const length = buffer[at + lengthAt];
      const end = at + lengthAt + 1 + length;
      const plausible = length >= 2 && length <= MAX_LENGTH && start.every((byte, i) => buffer[at + i] === byte);
      if (plausible && end > buffer.length) break;
      if (plausible && checksum(buffer, at + checkedFrom, end - 1) === buffer[end - 1]) {
        frames.push(buffer.slice(at, end));
        at = end;
      } else {
        // The start bytes also occur as data, so a real frame may begin inside this false one.
        at += 1;
      }
    }
    buffer = buffer.slice(at);
    return frames;
  }

  return { push, held: () => buffer.length };
}
