import fs from 'node:fs';
import Database from 'better-sqlite3';

const PAGE_BYTES = 4096;

/** A table's pages from left to right, as `{ page, isLeaf, depth, rows }`. The app must not have the file open. */
export function pagesOf(file, table = 'samples') {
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

/** Damages the page that holds, or lies next to, the sample at `share` of the way through a session. */
export function damageSession(file, id, share = 0.5) {
  const db = new Database(file);
  const { before, own } = db
    .prepare('SELECT total(session < key) AS before, total(session = key) AS own FROM samples, sessions WHERE id = ?')
    .get(id);
  db.close();
  // Between each leaf and the next, one sample is in a page above them.
  let passed = 0;
  const leaves = pagesOf(file).filter(({ isLeaf }) => isLeaf);
  damagePage(file, leaves.find(({ rows }) => (passed += rows + 1) > before + (own - 1) * share).page);
}
