import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { unlessDamaged } from '../../rules/errors';
import { PIECE_SECONDS, packPiece, pieceBytes, pieceCount } from '../../rules/samples/pieces';
import { blobOf, selectBlob } from './blobs';

/** The checksum covers the session's id and the position too, so that a good piece in the wrong place fails it. */
async function checksumOf(sessionId, position, bytes) {
  const place = new TextEncoder().encode(`${sessionId}/${position}/`);
  const covered = new Uint8Array(place.length + bytes.length);
  covered.set(place);
  covered.set(bytes, place.length);
  return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, covered));
}

const positionsOf = (seconds) => Array.from({ length: pieceCount(seconds) }, (_, position) => position);

/**
 * A piece that is damaged in the track is not written, so that it still shows as damaged and not as an ordinary gap.
 */
export async function writePieces(db, { key, id }, track) {
  const rowOf = async (position) => {
    const bytes = packPiece(track, position);
    return [key, position, await checksumOf(id, position, bytes), bytes];
  };
  const isLost = (second) => track.damaged?.some(({ from, to }) => from <= second && second < to);
  const kept = positionsOf(track.seconds).filter((position) => !isLost(position * PIECE_SECONDS));
  if (kept.length === 0) return;
  const rows = await Promise.all(kept.map(rowOf));
  const places = rows.map(() => '(?, ?, ?, ?)');
  await db.runAsync(`REPLACE INTO pieces (session, position, checksum, bytes) VALUES ${places}`, rows.flat());
}

/** The bytes of each of a session's pieces in turn, with null for one that is missing or damaged. */
export async function readPieces(db, { key, id, recordedSeconds }) {
  const select = `SELECT position, ${['checksum', 'bytes'].map(selectBlob)} FROM pieces WHERE session = ?`;
  // A damaged page stops a query, so each piece is then asked for by itself.
  const rows = await unlessDamaged(db.getAllAsync(select, [key]));
  const rowAt = (position) =>
    rows
      ? rows.find((row) => row.position === position)
      : unlessDamaged(db.getFirstAsync(`${select} AND position = ?`, [key, position]));

  async function soundBytes(row, position) {
    const [bytes, checksum] = row ? [row.bytes, row.checksum].map((selected) => blobOf(selected)) : [];
    if (!(bytes instanceof Uint8Array) || bytes.length !== pieceBytes(position, recordedSeconds)) return null;
    const expected = await checksumOf(id, position, bytes);
    return expected.every((byte, at) => byte === checksum?.[at]) ? bytes : null;
  }

  const found = [];
  for (const position of positionsOf(recordedSeconds)) found.push(await rowAt(position));
  return Promise.all(found.map(soundBytes));
}
