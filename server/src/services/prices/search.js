import { cityKey } from './names.js';

/** The rows that match, from rows sorted newest first. `weeks` keeps the latest weeks that have any. */
export function searchObservations(rows, { region, grade, city, weeks }) {
  const wantedCity = city && cityKey(city);
  const found = rows.filter(
    (row) =>
      (!region || row.region === region) &&
      (!grade || row.grade === grade) &&
      (!city || (row.city && cityKey(row.city) === wantedCity)),
  );
  const dates = new Set([...new Set(found.map((row) => row.date))].slice(0, weeks));
  return found.filter((row) => dates.has(row.date));
}
