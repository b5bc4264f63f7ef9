export { likelyMerges, mergeRefusal } from './mergeRules.js';
