import { formatNumber, formatPesos } from '@fueltoll/core';
import { parseISO } from 'date-fns/parseISO';
import { getLocales } from 'expo-localization';

const [locale] = getLocales();
const separators = {
  group: locale.digitGroupingSeparator ?? ',',
  decimal: locale.decimalSeparator ?? '.',
};

export const number = (value, decimals = 0) => formatNumber(value, decimals, separators);

export const pesos = (amount) => formatPesos(amount, { separators });

/** Drops the centavos of a whole amount, as fares are quoted. */
export const shortPesos = (amount) => formatPesos(amount, { separators, short: true });

export const km = (distance) => `${number(distance, 1)} km`;

export function duration(minutes) {
  const whole = Math.round(minutes);
  const hours = Math.floor(whole / 60);
  if (hours === 0) return `${whole} min`;
  return whole % 60 ? `${hours} h ${whole % 60} min` : `${hours} h`;
}

/** The formatter takes a YYYY-MM-DD, an ISO datetime or epoch ms. */
function dateFormat(parts) {
  let format;
  return (moment) => {
    format ??= new Intl.DateTimeFormat(locale.languageTag, parts);
    return format.format(typeof moment === 'string' ? parseISO(moment) : moment);
  };
}

export const day = dateFormat({ day: 'numeric', month: 'short', year: 'numeric' });
export const shortDay = dateFormat({ day: 'numeric', month: 'short' });
export const weekday = dateFormat({ weekday: 'short', day: 'numeric', month: 'short' });
export const month = dateFormat({ month: 'long', year: 'numeric' });
export const time = dateFormat({ hour: 'numeric', minute: '2-digit' });

export const dayAndTime = (moment) => `${day(moment)}, ${time(moment)}`;

export const period = ({ unit, from, to }) =>
  unit === 'month' ? month(from) : `${shortDay(from)} – ${day(to - 1)}`;

export const count = (amount, one, many = `${one}s`) =>
  `${number(amount)} ${amount === 1 ? one : many}`;
