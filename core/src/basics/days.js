export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const PHILIPPINE_OFFSET_MS = 8 * HOUR_MS;
const utcDay = (ms) => new Date(ms).toISOString().slice(0, 10);

/** The YYYY-MM-DD of a moment by the device's clock. Drives and logs are filed by it. */
export function localDay(moment) {
  const date = new Date(moment);
  return utcDay(date.getTime() - date.getTimezoneOffset() * MINUTE_MS);
}

/** The YYYY-MM-DD of a moment in the Philippines. Fares and prices take effect by it. */
export const philippineDay = (moment) => utcDay(new Date(moment).getTime() + PHILIPPINE_OFFSET_MS);

export const shiftDay = (day, days) => utcDay(Date.parse(day) + days * DAY_MS);

export const daysBetween = (earlier, later) => (Date.parse(later) - Date.parse(earlier)) / DAY_MS;

export const isDay = (text) =>
  /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && shiftDay(text, 0) === text;

/** The day of a field that may hold either a day or a datetime. */
export const dayOf = (value) => (value.length === 10 ? value : localDay(value));
