export const home = {
  title: 'Home',
  greetings: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  lastReading: 'Last reading · {{age}}',
  lastInsulin: 'Last insulin · {{age}}',
  inRange: 'in range',
  todayCount: '{{inRangeCount}} of {{readingCount}} today',
  noReadingsToday: 'No readings today',
  chartTitle: 'Last 24 hours',
  chartEmpty: 'No readings in the last 24 hours',
  chartSummary_one: 'One reading in the last 24 hours: {{max}}',
  chartSummary_other: '{{count}} readings in the last 24 hours, from {{min}} to {{max}}',
  emptyTitle: 'No readings yet',
  emptyMessage: 'Add the number from your meter, or say it out loud.',
  getStarted: {
    title: 'Get started',
    reminder: {
      title: 'Set a reminder',
      description: 'Works without a connection',
    },
    careTeam: {
      title: 'Invite your care team',
      description: 'You decide what they see',
    },
    import: {
      title: 'Bring your readings',
      description: 'From Dexcom, Libre or mySugr',
    },
  },
};
