export { syncReplica } from './exchange.js';
export { packDrive, packTrack, unpackDrive, unpackTrack } from './packing.js';
export { deletionOf, keyOf, LOST_VERSION_DAYS, MOST_CHANGES, recordProblem } from './records.js';
export { openReplica } from './replica.js';
export { changesToRestore } from './restore.js';
export { ruleOnChanges } from './ruling.js';
export { eraseShelves, folderOf, moveShelves } from './shelves.js';
export { inTurn } from './turns.js';
