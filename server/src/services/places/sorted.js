/** The index of the first item of a sorted list that is not below `value`. */
export function firstIndex(sorted, value) {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sorted[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The range of a sorted list of words that begins with `text`. */
export const beginningWith = (words, text) => ({
  from: firstIndex(words, text),
  to: firstIndex(words, `${text}\uffff`),
});
