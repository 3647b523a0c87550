/** Android's manifest turns backup off for the whole app, and a browser has none. */
export const keepOutOfBackup = async () => {};
