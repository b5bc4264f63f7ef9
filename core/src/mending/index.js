export { likelyMerges, mergeRefusal } from './mergeRules.js';
export { readClock, writeClock } from './clock.js';
export { closerView, roomFor, surveyTrack } from './survey.js';
