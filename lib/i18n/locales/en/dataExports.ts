export const dataExports = {
  preparing: 'Preparing your file…',
  logbook: {
    title: 'Export logbook',
    description: 'As a spreadsheet (CSV)',
  },
  account: {
    title: 'Export all my data',
    description: 'Your whole account (JSON)',
  },
};
