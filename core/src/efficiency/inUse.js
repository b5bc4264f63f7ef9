/** The km per litre (`kind` fuel) or per kWh (`kind` charge) that costs use, and its source. */
export function efficiencyInUse(vehicle, _logs, kind) {
  const kmPerUnit = (kind === 'fuel' ? vehicle.kmPerL : vehicle.kmPerKwh) ?? null;
  return { kmPerUnit, effSource: kmPerUnit ? 'dashboard' : null };
}
