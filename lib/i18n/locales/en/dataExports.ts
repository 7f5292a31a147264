export const dataExports = {
  preparing: 'Preparing your file…',
  logbook: {
    title: 'Export logbook',
    description: 'Every entry, as a CSV file',
  },
  account: {
    title: 'Export all my data',
    description: 'Everything, as a JSON file',
  },
};
