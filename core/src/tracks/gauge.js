import { hasSpeed, LONGEST_STEP_MS, STANDSTILL_M_PER_S } from './receiver.js';

// A gauge adds up the receiver's speeds, from the car's last settled place to the fix at `t`:
// `{ t, speed, roughM, run }`. A run is `{ drivenM, creptM, variance }`, or null once a speed was
// missed. `roughM` is how far the track has lately strayed from a straight line.
const SPEED_VARIANCE = 0.2 * 0.2;
/** A parked phone can report a speed below this for minutes on end. */
const CREEP_M_PER_S = 1.5;
const MOST_CREEP_PER_LINE = 3;
const ROUGHNESS_KEPT = 0.95;
const VARIANCE_PER_ROUGHNESS = 3;
const MOST_DEVIATIONS = 8;

const NEW_RUN = { drivenM: 0, creptM: 0, variance: 0 };

export const startGauge = (fix) =>
  hasSpeed(fix) ? { t: fix.t, speed: fix.speed, roughM: 0, run: NEW_RUN } : undefined;

function runTo(fix, { t, speed, run }) {
  if (!run || fix.t - t > LONGEST_STEP_MS) return null;
  const seconds = (fix.t - t) / 1000;
  const mean = (speed + fix.speed) / 2;
  const metres = mean < STANDSTILL_M_PER_S ? 0 : mean * seconds;
  const creptM = mean < CREEP_M_PER_S ? metres : 0;
  // The speed may have changed at any moment between the two fixes.
  const change = fix.speed - speed;
  return {
    drivenM: run.drivenM + metres - creptM,
    creptM: run.creptM + creptM,
    variance: run.variance + (SPEED_VARIANCE + (change * change) / 12) * seconds * seconds,
  };
}

/** The gauge as of `fix`. There is none for a fix with no speed. */
export function advanceGauge(gauge, fix) {
  if (!hasSpeed(fix)) return undefined;
  const run = gauge ? runTo(fix, gauge) : null;
  return { t: fix.t, speed: fix.speed, roughM: gauge?.roughM ?? 0, run };
}

/** The gauge from a newly settled place, which lies `asideM` off a straight course. */
export const resetGauge = ({ t, speed, roughM }, asideM) => ({
  t,
  speed,
  roughM: Math.max(ROUGHNESS_KEPT * roughM, asideM),
  run: NEW_RUN,
});

/**
 * The metres that the speeds add to a straight step, or null if they are missing or past belief.
 * Speeds and positions are weighed by their variances, so a smooth, straight track keeps its length.
 */
export function extraBySpeed(run, lineM, roughM) {
  if (!run) return null;
  const gotSomewhere = run.creptM <= MOST_CREEP_PER_LINE * lineM;
  const gapM = run.drivenM + (gotSomewhere ? run.creptM : 0) - lineM;
  const lineVariance = VARIANCE_PER_ROUGHNESS * roughM * roughM;
  const variance = lineVariance + run.variance;
  const agrees = gapM * gapM <= MOST_DEVIATIONS * MOST_DEVIATIONS * variance;
  return agrees ? (gapM * lineVariance) / variance : null;
}
