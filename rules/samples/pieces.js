import { COLUMNS, createTrack, sliceTrack } from './track';

// A track is stored in *pieces* of half an hour, each with its arrays one after the other. See docs/storage.md.

export const PIECE_SECONDS = 1800;

const bytesOf = (array) => new Uint8Array(array.buffer, array.byteOffset, array.byteLength);
const ONE_SECOND = createTrack(1);
const BYTES_A_SECOND = COLUMNS.reduce((total, name) => total + ONE_SECOND[name].byteLength, 0);

export const pieceCount = (seconds) => Math.ceil(seconds / PIECE_SECONDS);

/** The seconds that a piece holds, in a track of `seconds`. */
const spanOfPiece = (position, seconds) => ({
  from: position * PIECE_SECONDS,
  to: Math.min(seconds, (position + 1) * PIECE_SECONDS),
});

/** Calls `visit(column, at)` with the bytes of each of a piece's arrays, and their place in the piece. */
function forEachColumn(track, position, visit) {
  const { from, to } = spanOfPiece(position, track.seconds);
  const part = sliceTrack(track, from, to);
  let at = 0;
  for (const name of COLUMNS) {
    visit(bytesOf(part[name]), at);
    at += part[name].byteLength;
  }
}

export function pieceBytes(position, seconds) {
  const { from, to } = spanOfPiece(position, seconds);
  return (to - from) * BYTES_A_SECOND;
}

export function packPiece(track, position) {
  const bytes = new Uint8Array(pieceBytes(position, track.seconds));
  forEachColumn(track, position, (column, at) => bytes.set(column, at));
  return bytes;
}

/** `pieces` has the bytes of each piece in turn, or null for one that is lost. That leaves a gap. */
export function unpackPieces(pieces, seconds) {
  const track = createTrack(seconds);
  pieces.forEach((bytes, position) => {
    if (bytes) forEachColumn(track, position, (column, at) => column.set(bytes.subarray(at, at + column.length)));
  });
  return track;
}

/** Where the lost ones of `pieces` lie within the seconds `from` to `to`, counted from `from`. Neighbours are joined. */
export function lostSpans(pieces, { from, to }) {
  const spans = [];
  pieces.forEach((bytes, position) => {
    const piece = spanOfPiece(position, to);
    if (bytes || piece.to <= from || piece.from >= to) return;
    const span = { from: Math.max(0, piece.from - from), to: piece.to - from };
    if (spans.at(-1)?.to === span.from) spans.at(-1).to = span.to;
    else spans.push(span);
  });
  return spans;
}
