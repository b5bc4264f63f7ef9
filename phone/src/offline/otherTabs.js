/** A phone runs one copy of the app. A browser can run several over the same storage. */
export { inTurn as sharedTurns } from '@fueltoll/core';

export const tabChannel = () => () => {};
