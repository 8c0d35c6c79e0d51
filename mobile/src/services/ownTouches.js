/** The `ref` of a view that follows fingers by itself. A phone needs nothing done for that. */
export const ownTouches = undefined;
