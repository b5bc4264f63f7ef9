/** A page cannot open its browser's settings, so the screen says where they are. */
export const openLocationSettings = null;
