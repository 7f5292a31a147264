export const dataExports = {
  preparing: 'Preparando tu archivo…',
  logbook: {
    title: 'Exportar el diario',
    description: 'Hoja de cálculo (CSV)',
  },
  account: {
    title: 'Exportar todos mis datos',
    description: 'Toda tu cuenta (JSON)',
  },
};
