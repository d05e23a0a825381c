/** A phone gets its updates from the store. */
export function watchForUpdate() {}
