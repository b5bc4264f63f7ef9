export { driveToGpx } from './gpx.js';
export { itemiseDrive } from './itemise.js';
export { driveSchema, LONGEST_DRIVE_NOTE, MOST_TRACK_POINTS } from './schemas.js';
export { settleDrive } from './settle.js';
