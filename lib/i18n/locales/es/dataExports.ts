export const dataExports = {
  preparing: 'Preparando tu archivo…',
  logbook: {
    title: 'Exportar el diario',
    description: 'Todos los registros, en un archivo CSV',
  },
  account: {
    title: 'Exportar todos mis datos',
    description: 'Todo, en un archivo JSON',
  },
};
