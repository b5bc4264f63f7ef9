import { count, time, weekday } from '../format';

const hours = ({ startAt, endAt }) => [startAt, endAt].filter(Boolean).map(time).join(' – ');

export default {
  units: { label: 'Period', week: 'Week', month: 'Month' },
  earlier: 'Earlier',
  later: 'Later',
  backTo: (unit) => `Back to this ${unit}`,
  spend: (workOnly) => (workOnly ? 'Spent on work drives' : 'Spent'),
  workOnly: 'Work drives only',
  hours,
  name: (drive, vehicle) =>
    `the ${time(drive.startAt)} drive of ${weekday(drive.startAt)}${vehicle && ` (${vehicle})`}`,
  empty: (unit, workOnly) => ({
    title: `No ${workOnly ? 'work drives' : 'drives'} in this ${unit}`,
    message: workOnly
      ? 'Tag a drive as work on its receipt.'
      : 'Start a drive from Home, and its receipt will be listed here.',
  }),
  select: 'Select',
  selectHint: 'Choose the drives to merge. They can be in different weeks.',
  merge: (chosen) => (chosen > 1 ? `Merge ${count(chosen, 'drive')}` : 'Merge'),
  likely: {
    title: (drives) => `${count(drives.length, 'drive')} look like one trip`,
    message: (drives) =>
      `${weekday(drives[0].startAt)}, ${hours({ ...drives[0], endAt: drives.at(-1).endAt })}`,
    review: 'Preview merge',
    decline: 'Keep apart',
  },
};
