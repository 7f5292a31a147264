export const report = {
  title: 'Informe',
  period: 'Periodo',
  dayCount_one: '{{count}} día',
  dayCount_other: '{{count}} días',
  readingCount_one: '{{formattedCount}} lectura',
  readingCount_other: '{{formattedCount}} lecturas',
  explanationHint: 'Explica esta cifra',
  timeInRange: 'Tiempo en rango',
  timeInRangeExplanation:
    'El porcentaje de lecturas de este periodo que estuvieron dentro del rango objetivo, de {{low}} a {{high}}.',
  outOfRange: 'Por debajo y por encima del rango',
  outOfRangeExplanation:
    'Por debajo es el porcentaje de lecturas de menos de {{low}}, y por encima, el de más de {{high}}.',
  belowRange: '{{percent}} por debajo',
  aboveRange: '{{percent}} por encima',
  under: 'menos de {{value}}',
  over: 'más de {{value}}',
  ofTotal: 'de {{total}}',
  change: {
    none: 'Sin cambios',
    up_one: '{{count}} punto más',
    up_other: '{{count}} puntos más',
    down_one: '{{count}} punto menos',
    down_other: '{{count}} puntos menos',
    explanation:
      'La diferencia de tiempo en rango frente a los {{dayCount}} días anteriores a este periodo, en puntos porcentuales.',
  },
  notEnoughData: 'No hay suficientes datos',
  missingReadings_one:
    'Las cifras de glucosa necesitan {{minimum}} lecturas en este periodo. Falta {{count}}.',
  missingReadings_other:
    'Las cifras de glucosa necesitan {{minimum}} lecturas en este periodo. Faltan {{count}}.',
  addReading: 'Añadir una lectura',
  importReadings: 'Importar lecturas',
  figures: {
    average: {
      label: 'Promedio',
      title: 'Glucosa promedio',
      explanation: 'La suma de todas las lecturas de este periodo, dividida entre el número de lecturas.',
    },
    estimatedA1c: {
      label: 'A1c estimada',
      title: 'A1c estimada',
      explanation:
        'Una estimación a partir de la glucosa promedio, que puede diferir del resultado de laboratorio, sobre todo con pocas lecturas o un periodo corto.',
    },
    labA1c: {
      label: 'A1c de lab.',
      title: 'A1c de laboratorio',
      explanation:
        'El último resultado de laboratorio del diario, que refleja unos tres meses antes del análisis.',
    },
    variability: {
      label: 'Variabilidad',
      title: 'Variabilidad (CV)',
      explanation:
        'Cuánto oscilan las lecturas en torno a su promedio; un 36% o menos suele considerarse estable.',
    },
    readingCount: {
      label: 'Lecturas',
      title: 'Lecturas',
      explanation: 'El número de lecturas de medidor y de sensor en que se basan estas cifras.',
    },
    readingDayCount: {
      label: 'Días con datos',
      title: 'Días con datos',
      explanation: 'Los días de este periodo que tienen al menos una lectura de glucosa.',
    },
  },
  pattern: {
    title: 'Patrón diario',
    bandLegend: 'Línea: valor típico. Banda interior: la mitad de las lecturas. Exterior: 9 de cada 10.',
    pointLegend: 'Cada punto es una lectura a su hora del día.',
    tooltip: 'Típico: {{value}} · {{time}}',
    summary: 'Glucosa según la hora del día. Mínimo: {{lowest}}. Máximo: {{highest}}.',
  },
  averageByDay: 'Promedio por día',
  barSummary: '{{title}}, de {{min}} a {{max}}',
  nothingLogged: 'Sin registros',
  contexts: {
    title: 'En torno a comidas y sueño',
    explanation:
      'El promedio de las lecturas marcadas como en ayunas, antes de comer, después de comer o al acostarse.',
  },
  totals: {
    label: 'Totales diarios',
    titles: {
      carbs: 'Carbohidratos por día',
      insulin: 'Insulina por día',
      activity: 'Actividad por día',
    },
    empty: {
      carbs: 'No hay carbohidratos en este periodo',
      insulin: 'No hay insulina en este periodo',
      activity: 'No hay actividad en este periodo',
    },
    dailyAverage: '{{amount}} al día en promedio',
    loggedDays: 'Con registros en {{loggedDayCount}} de {{dayCount}} días',
    explanation: 'El promedio de los totales diarios, contando solo los días en que se registró.',
    insulinExplanation:
      'El promedio diario de cada tipo: la prolongada incluye la intermedia, y otra es la premezclada o la que no se eligió de la lista.',
    longActingInsulinUnits: 'Prolongada',
    mealtimeInsulinUnits: 'De comidas',
    otherInsulinUnits: 'Otra',
    options: {
      carbs: 'Hidratos',
      insulin: 'Insulina',
      activity: 'Actividad',
    },
  },
  findings: {
    title: 'Lo que destaca',
    emptyTitle: 'Ningún patrón repetido',
    emptyMessage: 'Las bajas y las altas aparecen aquí cuando se repiten varios días.',
    recurring_lows: {
      night: 'Bajas de madrugada',
      morning: 'Bajas por la mañana',
      afternoon: 'Bajas por la tarde',
      evening: 'Bajas por la noche',
    },
    recurring_highs: {
      night: 'Altas de madrugada',
      morning: 'Altas por la mañana',
      afternoon: 'Altas por la tarde',
      evening: 'Altas por la noche',
    },
    highs_after_meal: {
      breakfast: 'Altas tras el desayuno',
      lunch: 'Altas tras el almuerzo',
      dinner: 'Altas tras la cena',
    },
    activity_difference: {
      lower: 'Más baja los días activos',
      higher: 'Más alta los días activos',
    },
    frequency: {
      nights: {
        complete: 'En {{matchCount}} de las últimas {{total}} noches',
        partial: 'En {{matchCount}} de {{total}} noches con lecturas',
      },
      days: {
        complete: 'En {{matchCount}} de los últimos {{total}} días',
        partial: 'En {{matchCount}} de {{total}} días con lecturas',
      },
    },
    dayPartEvidence: '{{frequency}}, de {{start}} a {{end}}',
    mealEvidence: '{{frequency}}; pico habitual: {{time}}',
    activityEvidence:
      'Promedio de {{activeAverage}} en {{activeCount}} días activos y de {{inactiveAverage}} en los otros {{inactiveCount}}',
    daysEmptyTitle: 'No hay registros esos días',
    daysEmptyMessage: 'Puede que se hayan eliminado o movido a otro día.',
  },
  medications: {
    title: 'Medicamentos',
    usage_one: '{{count}} dosis, el {{date}}',
    usage_other: '{{count}} dosis en {{days}}, la última el {{date}}',
  },
  mood: {
    title: 'Ánimo',
    empty: 'No hay registros de ánimo en este periodo',
    checkInCount_one: '{{count}} registro',
    checkInCount_other: '{{count}} registros',
    explanation:
      'Cuántas veces se registró cada estado de ánimo en este periodo, sin notas ni etiquetas, que son privadas.',
  },
  pdf: {
    button: 'PDF',
    share: 'Compartir en PDF',
    shareMessage: 'El archivo incluye tu nombre y tus datos de salud. Tú eliges a dónde enviarlo.',
    summary: 'Resumen',
    summaryDescription: 'Una página con cifras y gráficos',
    withLogbook: 'Resumen y diario',
    withLogbookDescription: 'Añade tus registros y notas, día por día',
    title: 'Informe de glucosa',
    targetRange: 'Rango objetivo {{low}}–{{high}}',
    timeZone: 'Zona horaria {{timeZone}}',
    diabetesTypes: {
      type1: 'Diabetes tipo 1',
      type2: 'Diabetes tipo 2',
      gestational: 'Diabetes gestacional',
      other: 'Otro tipo de diabetes',
    },
    change: '{{change}} frente a los {{dayCount}} días anteriores',
    bandLegend: 'Línea: mediana. Bandas: percentiles 25–75 y 5–95.',
    targetLegend: 'Discontinua: rango objetivo.',
    moodCounts: 'Registros de ánimo',
    footnote:
      'Datos registrados o importados por el paciente. Los porcentajes son proporciones de lecturas. A1c estimada = (promedio en mg/dL + 46,7) ÷ 28,7; no es un resultado de laboratorio. Los promedios diarios solo cuentan los días con ese tipo de registro.',
  },
};
