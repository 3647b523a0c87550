/** A phone does this by itself. */
export function keepCoveredLayouts() {}
