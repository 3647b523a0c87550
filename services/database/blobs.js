// In a browser, expo-sqlite gives a blob as a view of SQLite's own memory, which the next row writes over, and copies
// all of that memory to hand it over. Text is safe, so there a blob is read as text.

/** The SQL that selects a blob's `column`. `blobOf` turns what it gives into bytes. */
export const selectBlob = (column) => `hex(${column}) AS ${column}`;

export const blobOf = (selected) => Uint8Array.fromHex(selected);
