/** The regions by DOE's names for them, north to south. */
export const REGIONS = [
  ['NCR', 'Metro Manila'],
  ['CAR', 'Cordillera'],
  ['Region I', 'Ilocos'],
  ['Region II', 'Cagayan Valley'],
  ['Region III', 'Central Luzon'],
  ['Region IV-A', 'Calabarzon'],
  ['Region IV-B', 'Mimaropa'],
  ['Region V', 'Bicol'],
  ['Region VI', 'Western Visayas'],
  ['NIR', 'Negros Island'],
  ['Region VII', 'Central Visayas'],
  ['Region VIII', 'Eastern Visayas'],
  ['Region IX', 'Zamboanga Peninsula'],
  ['Region X', 'Northern Mindanao'],
  ['Region XI', 'Davao'],
  ['Region XII', 'Soccsksargen'],
  ['Region XIII', 'Caraga'],
  ['BARMM', 'Bangsamoro'],
].map(([id, name]) => ({ id, name, label: `${name} (${id})` }));

const PETROL_GRADES = ['RON 91', 'RON 95', 'RON 97', 'RON 100'];
const DIESEL_GRADES = ['Diesel', 'Diesel Plus'];
export const GRADES = [...PETROL_GRADES, ...DIESEL_GRADES];

/** DOE's summary for Metro Manila gives one row for the two top grades. */
export const TOP_GRADES = 'RON 97/100';

export const coversGrade = (observedGrade, grade) =>
  observedGrade === grade ||
  (observedGrade === TOP_GRADES && (grade === 'RON 97' || grade === 'RON 100'));

export function gradesFor(vehicleType) {
  if (vehicleType === 'ev') return [];
  return vehicleType === 'diesel' ? DIESEL_GRADES : PETROL_GRADES;
}

/** The grade that a vehicle is priced by. With none chosen, it is the one most widely observed. */
export function gradeOf({ type, grade }) {
  if (gradesFor(type).includes(grade)) return grade;
  return type === 'diesel' ? 'Diesel' : 'RON 95';
}
