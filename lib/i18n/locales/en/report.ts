export const report = {
  title: 'Report',
  period: 'Period',
  dayCount_one: '{{count}} day',
  dayCount_other: '{{count}} days',
  readingCount_one: '{{formattedCount}} reading',
  readingCount_other: '{{formattedCount}} readings',
  explanationHint: 'Explains this figure',
  timeInRange: 'Time in range',
  timeInRangeExplanation:
    'The share of readings in this period that were within the target range of {{low}} to {{high}}.',
  outOfRange: 'Below and above range',
  outOfRangeExplanation:
    'Below range is the share of readings under {{low}}, and above range is the share over {{high}}.',
  belowRange: '{{percent}} below range',
  aboveRange: '{{percent}} above range',
  under: 'under {{value}}',
  over: 'over {{value}}',
  ofTotal: 'of {{total}}',
  change: {
    none: 'No change',
    up_one: '{{count}} point up',
    up_other: '{{count}} points up',
    down_one: '{{count}} point down',
    down_other: '{{count}} points down',
    explanation:
      'How time in range compares with the {{dayCount}} days before this period, in percentage points.',
  },
  notEnoughData: 'Not enough data',
  missingReadings_one: 'Glucose figures need {{minimum}} readings in this period. {{count}} more to go.',
  missingReadings_other: 'Glucose figures need {{minimum}} readings in this period. {{count}} more to go.',
  addReading: 'Add a reading',
  importReadings: 'Import readings',
  figures: {
    average: {
      label: 'Average',
      title: 'Average glucose',
      explanation: 'All readings in this period added up and divided by how many there are.',
    },
    estimatedA1c: {
      label: 'Est. A1c',
      title: 'Estimated A1c',
      explanation:
        'An estimate worked out from average glucose, which can differ from a lab result, especially with few readings or a short period.',
    },
    labA1c: {
      label: 'Lab A1c',
      title: 'Lab A1c',
      explanation:
        'The latest lab result in the logbook, which reflects roughly the three months before the test.',
    },
    variability: {
      label: 'Variability',
      title: 'Variability (CV)',
      explanation:
        'How far readings swing around their average, where 36% or less is usually considered steady.',
    },
    readingCount: {
      label: 'Readings',
      title: 'Readings',
      explanation: 'The number of meter and sensor readings that these figures are based on.',
    },
    readingDayCount: {
      label: 'Days with data',
      title: 'Days with data',
      explanation: 'The days in this period that have at least one glucose reading.',
    },
  },
  pattern: {
    title: 'Daily pattern',
    bandLegend: 'Line: typical. Inner band: half of readings. Outer band: 9 in 10.',
    pointLegend: 'Each dot is a reading at its time of day.',
    tooltip: 'Typically {{value}} · {{time}}',
    summary: 'Glucose by time of day. Lowest: {{lowest}}. Highest: {{highest}}.',
  },
  averageByDay: 'Average by day',
  barSummary: '{{title}}, from {{min}} to {{max}}',
  nothingLogged: 'Nothing logged',
  contexts: {
    title: 'Around meals and sleep',
    explanation:
      'The average of the readings that were marked as fasting, before a meal, after a meal or at bedtime.',
  },
  totals: {
    label: 'Daily totals',
    titles: {
      carbs: 'Carbs by day',
      insulin: 'Insulin by day',
      activity: 'Activity by day',
    },
    empty: {
      carbs: 'No carbs logged in this period',
      insulin: 'No insulin logged in this period',
      activity: 'No activity logged in this period',
    },
    dailyAverage: '{{amount}} a day on average',
    loggedDays: 'Logged on {{loggedDayCount}} of {{dayCount}} days',
    explanation: 'The average of the daily totals, counting only the days on which this was logged.',
    insulinExplanation:
      'The daily average of each kind, where long-acting includes intermediate insulin, and other means premixed or not chosen from the list.',
    longActingInsulinUnits: 'Long-acting',
    mealtimeInsulinUnits: 'Mealtime',
    otherInsulinUnits: 'Other',
    options: {
      carbs: 'Carbs',
      insulin: 'Insulin',
      activity: 'Activity',
    },
  },
  findings: {
    title: 'What stands out',
    emptyTitle: 'No repeating pattern',
    emptyMessage: 'Lows and highs appear here when they repeat on several days.',
    recurring_lows: {
      night: 'Lows overnight',
      morning: 'Lows in the morning',
      afternoon: 'Lows in the afternoon',
      evening: 'Lows in the evening',
    },
    recurring_highs: {
      night: 'Highs overnight',
      morning: 'Highs in the morning',
      afternoon: 'Highs in the afternoon',
      evening: 'Highs in the evening',
    },
    highs_after_meal: {
      breakfast: 'Highs after breakfast',
      lunch: 'Highs after lunch',
      dinner: 'Highs after dinner',
    },
    activity_difference: {
      lower: 'Lower on active days',
      higher: 'Higher on active days',
    },
    frequency: {
      nights: {
        complete: 'On {{matchCount}} of the last {{total}} nights',
        partial: 'On {{matchCount}} of {{total}} nights with readings',
      },
      days: {
        complete: 'On {{matchCount}} of the last {{total}} days',
        partial: 'On {{matchCount}} of {{total}} days with readings',
      },
    },
    dayPartEvidence: '{{frequency}}, between {{start}} and {{end}}',
    mealEvidence: '{{frequency}}, around {{time}}',
    activityEvidence:
      'Average {{activeAverage}} on {{activeCount}} active days, {{inactiveAverage}} on the other {{inactiveCount}}',
    daysEmptyTitle: 'No entries on these days',
    daysEmptyMessage: 'They may have been deleted or moved to another day.',
  },
  medications: {
    title: 'Medications',
    usage_one: '{{count}} dose, on {{date}}',
    usage_other: '{{count}} doses on {{days}}, last on {{date}}',
  },
  mood: {
    title: 'Mood',
    empty: 'No mood check-ins in this period',
    checkInCount_one: '{{count}} check-in',
    checkInCount_other: '{{count}} check-ins',
    explanation:
      'How many times each mood was logged in this period, without notes or tags, which stay private.',
  },
  pdf: {
    button: 'PDF',
    share: 'Share as PDF',
    shareMessage: 'The file has your name and health data. You choose where it goes next.',
    summary: 'Summary',
    summaryDescription: 'One page with figures and charts',
    withLogbook: 'Summary and logbook',
    withLogbookDescription: 'Adds your entries and notes, day by day',
    title: 'Glucose report',
    targetRange: 'Target range {{low}}–{{high}}',
    timeZone: 'Time zone {{timeZone}}',
    diabetesTypes: {
      type1: 'Type 1 diabetes',
      type2: 'Type 2 diabetes',
      gestational: 'Gestational diabetes',
      other: 'Other diabetes type',
    },
    change: '{{change}} compared with the previous {{dayCount}} days',
    bandLegend: 'Line: median. Bands: 25th–75th and 5th–95th percentiles.',
    targetLegend: 'Dashed: target range.',
    moodCounts: 'Mood check-ins',
    footnote:
      'From data logged or imported by the patient. Percentages are shares of readings. Estimated A1c = (average mg/dL + 46.7) ÷ 28.7; it is not a lab result. Daily averages count only the days with such an entry.',
  },
};
