import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { unlessDamaged } from '../../rules/errors';
import { packPiece, pieceBytes, pieceCount } from '../../rules/samples/pieces';

/** It covers the piece's session and position too, so that a sound piece in the wrong place does not pass. */
async function checksumOf(sessionId, position, bytes) {
  const place = new TextEncoder().encode(`${sessionId}/${position}/`);
  const covered = new Uint8Array(place.length + bytes.length);
  covered.set(place);
  covered.set(bytes, place.length);
  return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, covered));
}

const positionsOf = (seconds) => Array.from({ length: pieceCount(seconds) }, (_, position) => position);

export async function writePieces(db, { key, id }, track) {
  const rowOf = async (position) => {
    const bytes = packPiece(track, position);
    return [key, position, await checksumOf(id, position, bytes), bytes];
  };
  const rows = await Promise.all(positionsOf(track.seconds).map(rowOf));
  const places = rows.map(() => '(?, ?, ?, ?)');
  await db.runAsync(`REPLACE INTO pieces (session, position, checksum, bytes) VALUES ${places}`, rows.flat());
}

/**
 * The bytes of each of a session's pieces in turn, with null for one that is missing or damaged. `schema` can name an
 * attached file.
 */
export async function readPieces(db, { key, id, recordedSeconds }, schema = 'main') {
  const select = `SELECT position, checksum, bytes FROM ${schema}.pieces WHERE session = ?`;
  // A damaged page stops a query, so each piece is then asked for by itself.
  const rows = await unlessDamaged(db.getAllAsync(select, [key]));
  const rowAt = (position) =>
    rows
      ? rows.find((row) => row.position === position)
      : unlessDamaged(db.getFirstAsync(`${select} AND position = ?`, [key, position]));

  async function soundBytes(row, position) {
    const { bytes, checksum } = row ?? {};
    if (!(bytes instanceof Uint8Array) || bytes.length !== pieceBytes(position, recordedSeconds)) return null;
    const expected = await checksumOf(id, position, bytes);
    return expected.every((byte, at) => byte === checksum?.[at]) ? bytes : null;
  }

  const found = [];
  for (const position of positionsOf(recordedSeconds)) found.push(await rowAt(position));
  return Promise.all(found.map(soundBytes));
}
