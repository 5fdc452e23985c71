/** A phone app is upgraded by its store. */
export const Upgrade = (): null => null
