/** How many leading points have a time for which `isEarly` holds. */
export function countWhile(points, isEarly) {
  let low = 0;
  let high = points.length;
  if (high === 0 || isEarly(points[high - 1].t)) return high;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isEarly(points[middle].t)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** How many points come no later than `time`. */
export const countUpTo = (points, time) => countWhile(points, (t) => t <= time);
