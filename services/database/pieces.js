import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import equal from 'fast-deep-equal/es6';
import { unlessDamaged } from '../../rules/errors';
import { groupBy } from '../../rules/groupBy';
import { PIECE_SECONDS, lostSpans, packPiece, pieceBytes, pieceCount, unpackPieces } from '../../rules/samples/pieces';
import { sliceTrack } from '../../rules/samples/track';
import { blobOf, selectBlob } from './blobs';

const SELECT_PIECES = `SELECT session, position, ${['checksum', 'bytes'].map(selectBlob)} FROM pieces`;
const encoder = new TextEncoder();

/** The checksum covers the session's id and the position too, so that a good piece in the wrong place fails it. */
async function checksumOf(sessionId, position, bytes) {
  const place = encoder.encode(`${sessionId}/${position}/`);
  const covered = new Uint8Array(place.length + bytes.length);
  covered.set(place);
  covered.set(bytes, place.length);
  return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, covered));
}

const positionsOf = (seconds) => [...Array(pieceCount(seconds)).keys()];

/** Each row is `[session's key, position, checksum, bytes]`. */
export async function insertPieces(db, rows) {
  if (rows.length > 0) await db.runAsync(`REPLACE INTO pieces VALUES ${rows.map(() => '(?, ?, ?, ?)')}`, rows.flat());
}

/** A piece that is damaged in the track is not written, so that it still shows as damaged and not as a mere gap. */
export async function writePieces(db, { key, id }, track) {
  const rowOf = async (position) => {
    const bytes = packPiece(track, position);
    return [key, position, await checksumOf(id, position, bytes), bytes];
  };
  const isLost = (second) => track.damaged?.some(({ from, to }) => from <= second && second < to);
  const kept = positionsOf(track.seconds).filter((position) => !isLost(position * PIECE_SECONDS));
  await insertPieces(db, await Promise.all(kept.map(rowOf)));
}

async function selectPieces(db, sessions) {
  const keys = JSON.stringify(sessions.map(({ key }) => key));
  const together = db.getAllAsync(`${SELECT_PIECES} WHERE session IN (SELECT value FROM json_each(?))`, [keys]);
  if (await unlessDamaged(together)) return together;
  // A damaged page stops a query, so each piece is now asked for by itself.
  const rows = [];
  for (const { key, recordedSeconds } of sessions) {
    for (const position of positionsOf(recordedSeconds)) {
      const reading = db.getFirstAsync(`${SELECT_PIECES} WHERE session = ? AND position = ?`, [key, position]);
      rows.push(await unlessDamaged(reading));
    }
  }
  return rows.filter(Boolean);
}

/** For each of `sessions`, its pieces in turn, with null for one that is missing or damaged. */
export async function readPieces(db, sessions) {
  const rowsOf = groupBy(await selectPieces(db, sessions), (row) => row.session);
  const checking = [];
  const piecesOf = sessions.map(({ key, id, recordedSeconds, isChecked }) => {
    const pieces = Array(pieceCount(recordedSeconds)).fill(null);
    for (const row of rowsOf.get(key) ?? []) {
      const piece = { position: row.position, checksum: blobOf(row.checksum), bytes: blobOf(row.bytes) };
      const { position, checksum, bytes } = piece;
      const fits = pieces[position] === null && bytes?.byteLength === pieceBytes(position, recordedSeconds);
      const keepIf = (isSound) => isSound && (pieces[position] = piece);
      if (isChecked || !fits) keepIf(fits);
      else checking.push(checksumOf(id, position, bytes).then((expected) => keepIf(equal(expected, checksum))));
    }
    return pieces;
  });
  await Promise.all(checking);
  return piecesOf;
}

/** The track of all that was recorded, or of a `part` of it. What is `damaged` in it is a gap. */
export function toTrack({ recordedSeconds }, pieces, part = { from: 0, to: recordedSeconds }) {
  const bytes = pieces.map((piece) => piece?.bytes);
  return { ...sliceTrack(unpackPieces(bytes, recordedSeconds), part.from, part.to), damaged: lostSpans(bytes, part) };
}

export const readTrack = async (db, session, part) => toTrack(session, (await readPieces(db, [session]))[0], part);
