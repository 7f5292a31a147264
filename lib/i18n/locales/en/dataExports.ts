export const dataExports = {
  preparing: 'Preparing your file…',
  logbook: {
    title: 'Export logbook',
    description: 'Every entry, as a spreadsheet (CSV)',
  },
  account: {
    title: 'Export all my data',
    description: 'Everything in your account (JSON)',
  },
};
