import { Refusal } from '../basics/refusal.js';
import { escapeMarkup } from '../basics/text.js';
import { trackProblem } from './schemas.js';

/** Fixed notation, as the schema's decimals have no exponent. It has no longitude 180 either. */
const degrees = (value) => value.toFixed(7).replace(/^180\.0+$/, '-180');

function trackPoint({ lat, lng, t, resumed }, index) {
  const seam = resumed && index > 0 ? '    </trkseg>\n    <trkseg>\n' : '';
  const time = new Date(t).toISOString();
  return `${seam}      <trkpt lat="${degrees(lat)}" lon="${degrees(lng)}"><time>${time}</time></trkpt>\n`;
}

/** GPX 1.1, with a segment for each stretch between breaks. */
export function driveToGpx({ points, startAt, vehicleName, note }) {
  const problem = trackProblem(points);
  if (problem) throw new Refusal('bad_track', `A drive’s points ${problem}.`);
  const name = [vehicleName ?? 'Drive', startAt].filter(Boolean).join(', ');
  const description = note ? `\n    <desc>${escapeMarkup(note)}</desc>` : '';
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Fuel Toll Cost Tracker" xmlns="http://www.topografix.com/GPX/1/1">
  <trk>
    <name>${escapeMarkup(name)}</name>${description}
    <trkseg>
${points.map(trackPoint).join('')}    </trkseg>
  </trk>
</gpx>
`;
}
