export const selectBlob = (column) => column;

export const blobOf = (selected) => selected;
