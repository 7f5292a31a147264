export const logbook = {
  title: 'Diario',
  filter: 'Mostrar registros del tipo',
  all: 'Todo',
  percentInRange: '{{percent}} en rango',
  sensorReadings: '{{count}} lecturas del sensor',
  sensorSummary: '{{min}}–{{max}} · media {{average}}',
  emptyTitle: 'Tu diario está vacío',
  emptyFilterTitle: 'Aún no hay nada de este tipo',
  emptyMessage: 'Lo que registres aparecerá aquí, día a día.',
};
