import { costTrip } from '../costs/trip.js';
import { dashboardFigure, firstFigure } from './inUse.js';
import { EFF_SOURCES } from './schemas.js';

function costPer100Km(rates) {
  const { fuelCost, incomplete } = costTrip({ distanceKm: 100, rates });
  return incomplete ? null : fuelCost;
}

/** The next thing that would give the driver a better figure, if there is one. */
function nextStep(effSource, { recent, recentSpans, clashes, sound }) {
  if (clashes.length > 0 || recentSpans.some(({ doubt }) => doubt)) return 'check';
  if (recent) return effSource === 'measured' ? null : 'switch';
  return sound.some(({ full }) => full) ? 'secondFill' : 'firstFill';
}

/**
 * A vehicle's efficiency from every side. `prices` are its `ratesFor`, and `measurements` its
 * logs' by kind. Each of the `lines` is a rate with the `measured` figure, the dashboard's error as
 * a fraction of that, and a next `step`. Each of the `sources` has the figures of its own, and
 * what 100 km would cost if it were chosen.
 */
export function reviewEfficiency(vehicle, prices, measurements) {
  const ratesBy = (effSource) =>
    prices.map((rate) => ({
      ...rate,
      ...firstFigure({ ...vehicle, effSource }, rate.kind, () => measurements[rate.kind]),
    }));

  const lines = ratesBy(vehicle.effSource).map((rate) => {
    const measured = measurements[rate.kind].recent;
    const dashboard = dashboardFigure(vehicle, rate.kind);
    return {
      ...rate,
      measured,
      dashboardError: measured && dashboard ? dashboard / measured - 1 : null,
      step: nextStep(rate.effSource, measurements[rate.kind]),
    };
  });

  const sources = EFF_SOURCES.map((source) => {
    const rates = ratesBy(source);
    const figures = rates.filter(({ effSource }) => effSource === source);
    return { source, figures, per100Km: figures.length ? costPer100Km(rates) : null };
  });
  return { lines, sources, per100Km: costPer100Km(lines) };
}

/**
 * A measured log as its screen lists it, newest first. An entry's `role` is that it ends a `span`,
 * is left out as a clash or a repeat, is partial, is the first full one, or ends a span left out.
 */
export function logRows({ ordered, sound, spans, clashes, repeats }) {
  const spanEndedBy = new Map(spans.map((span) => [span.to, span]));
  const roles = new Map([
    ...spans.flatMap(({ fills, to }) =>
      fills.map((fill) => [fill, fill === to ? 'span' : 'partial']),
    ),
    ...clashes.map((entry) => [entry, 'clash']),
    ...repeats.map((entry) => [entry, 'repeat']),
  ]);
  const startKm = sound.find(({ full }) => full)?.odometerKm;
  const unmeasured = ({ full, odometerKm }) => {
    if (!full) return 'partial';
    return odometerKm === startKm ? 'start' : 'gap';
  };
  return ordered
    .map((entry) => ({
      entry,
      role: roles.get(entry) ?? unmeasured(entry),
      span: spanEndedBy.get(entry),
    }))
    .reverse();
}
