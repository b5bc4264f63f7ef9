export default {
  thisWeek: 'This week’s spend',
  noDrives: 'No drives yet this week.',
  atLeast: 'some costs are unknown',
  empty: {
    title: 'Add a vehicle to start',
    message:
      'Its km/L or km/kWh turns distance into pesos. The figure on your dashboard is enough.',
    action: 'Add a vehicle',
  },
  shortcuts: {
    plan: { title: 'Plan a trip', detail: 'Compare routes and tolls' },
    fuel: { title: 'Log a fill', detail: 'Measure your true km/L' },
    charge: { title: 'Log a charge', detail: 'Measure your true km/kWh' },
    prices: { title: 'Fuel prices', detail: 'By region, grade and city' },
    saved: { title: 'Saved plans', detail: 'Open, pin or share' },
  },
};
