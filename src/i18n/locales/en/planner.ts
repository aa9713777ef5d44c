export const planner = {
  waypoints: { origin: 'Starting point', stop: 'Stop {{number}}', destination: 'Destination' },
  elevation: {
    chart: 'Elevation chart, from {{lowest}} to {{highest}}',
    readout: '{{elevation}} at {{distance}}',
  },
};

export const plannerErrors = {
  NO_ROUTE: 'No streets or paths that are open to bikes connect these places.',
  NO_PAVED_ROUTE: 'Every way there has an unpaved section.',
  OUTSIDE_COVERAGE: 'Calmlane doesn’t cover this area yet.',
};
