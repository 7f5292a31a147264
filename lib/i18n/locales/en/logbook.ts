export const logbook = {
  title: 'Logbook',
  filter: 'Show entries of type',
  all: 'All',
  percentInRange: '{{percent}} in range',
  sensorReadings: '{{count}} sensor readings',
  sensorSummary: '{{min}}–{{max}} · average {{average}}',
  emptyTitle: 'Your logbook is empty',
  emptyFilterTitle: 'Nothing of this kind yet',
  emptyMessage: 'What you log appears here, day by day.',
};
