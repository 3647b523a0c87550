import fs from 'node:fs';
import Database from 'better-sqlite3';

export const PAGE_BYTES = 4096;

/** A table's pages from left to right, as `{ page, isLeaf, depth, rows }`. The app must not have the file open. */
export function pagesOf(file, table) {
  const db = new Database(file);
  const pages = db
    .prepare("SELECT pageno, pagetype, path, ncell FROM dbstat WHERE name = ? AND pagetype != 'overflow' ORDER BY path")
    .all(table);
  db.close();
  return pages.map(({ pageno, pagetype, path, ncell }) => ({
    page: pageno,
    isLeaf: pagetype === 'leaf',
    depth: path.split('/').length - 2,
    rows: ncell,
  }));
}

export function damagePage(file, page, bytes = Buffer.alloc(PAGE_BYTES, 0xa5)) {
  const handle = fs.openSync(file, 'r+');
  fs.writeSync(handle, bytes, 0, PAGE_BYTES, (page - 1) * PAGE_BYTES);
  fs.closeSync(handle);
}

/** Runs `sql` on a file from outside the app, with none of its rules. */
export const changeFile = (file, sql) =>
  new Database(file)
    .unsafeMode()
    .exec(`PRAGMA foreign_keys = OFF; PRAGMA ignore_check_constraints = ON; ${sql}`)
    .close();

/** Damages a page of the piece at `position` of a session, so that SQLite itself cannot read it. */
export function damagePiece(file, id, position = 0) {
  const db = new Database(file);
  const bytes = db
    .prepare('SELECT checksum FROM pieces JOIN sessions ON key = session WHERE id = ? AND position = ?')
    .pluck()
    .get(id, position);
  db.close();
  // The last four bytes of the row's part in its own page lead to the pages that hold the rest.
  const content = fs.readFileSync(file);
  const at = content.indexOf(bytes);
  const page = Math.floor(at / PAGE_BYTES) * PAGE_BYTES;
  const starts = Array.from({ length: content.readUInt16BE(page + 3) }, (_, n) =>
    content.readUInt16BE(page + 8 + 2 * n),
  );
  const end = Math.min(PAGE_BYTES, ...starts.filter((start) => page + start > at));
  damagePage(file, content.readUInt32BE(page + end - 4));
}

/** In a file of format 1 or 2, damages the page at `share` of the way through a session's samples. */
export function damageOldSamples(file, id, share = 0.5) {
  const db = new Database(file);
  const { before, own } = db
    .prepare('SELECT total(session < key) AS before, total(session = key) AS own FROM samples, sessions WHERE id = ?')
    .get(id);
  db.close();
  // Between each leaf and the next, one sample is in a page above them.
  let passed = 0;
  const leaves = pagesOf(file, 'samples').filter(({ isLeaf }) => isLeaf);
  damagePage(file, leaves.find(({ rows }) => (passed += rows + 1) > before + (own - 1) * share).page);
}
