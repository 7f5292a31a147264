export const dataExports = {
  preparing: 'Preparando tu archivo…',
  logbook: {
    title: 'Exportar el diario',
    description: 'Todos los registros, como hoja de cálculo (CSV)',
  },
  account: {
    title: 'Exportar todos mis datos',
    description: 'Todo lo que hay en tu cuenta (JSON)',
  },
};
