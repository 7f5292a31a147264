export const home = {
  title: 'Inicio',
  greetings: {
    morning: 'Buenos días, {{name}}',
    afternoon: 'Buenas tardes, {{name}}',
    evening: 'Buenas noches, {{name}}',
  },
  lastReading: 'Última lectura · {{age}}',
  lastInsulin: 'Última insulina · {{age}}',
  inRange: 'en rango',
  todayCount: '{{inRangeCount}} de {{readingCount}} hoy',
  noReadingsToday: 'Sin lecturas hoy',
  chartTitle: 'Últimas 24 horas',
  chartEmpty: 'Sin lecturas en las últimas 24 horas',
  chartSummary_one: 'Una lectura en las últimas 24 horas: {{max}}',
  chartSummary_other: '{{count}} lecturas en las últimas 24 horas, de {{min}} a {{max}}',
  emptyTitle: 'Aún no hay lecturas',
  emptyMessage: 'Añade el número de tu medidor o dilo en voz alta.',
  getStarted: {
    title: 'Para empezar',
    reminder: {
      title: 'Crea un recordatorio',
      description: 'Funciona sin conexión',
    },
    careTeam: {
      title: 'Invita a tu equipo de salud',
      description: 'Tú decides qué ven',
    },
    import: {
      title: 'Trae tus lecturas',
      description: 'De Dexcom, Libre o mySugr',
    },
  },
};
