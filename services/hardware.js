/** A browser has no Bluetooth link or health store, so it always runs on the stand-ins. */
export const hardware = null;
