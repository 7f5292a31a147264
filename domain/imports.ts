export const IMPORT_FORMATS = ['dexcom_clarity', 'libreview', 'mysugr', 'evenday'] as const;
export type ImportFormat = (typeof IMPORT_FORMATS)[number];

export const IMPORT_FORMAT_NAMES: Record<ImportFormat, string> = {
  dexcom_clarity: 'Dexcom Clarity',
  libreview: 'FreeStyle LibreView',
  mysugr: 'mySugr',
  evenday: 'Evenday',
};

export const DATE_ORDERS = ['day_first', 'month_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const MAX_IMPORT_BYTES = 25 * 1024 * 1024;
export const MAX_IMPORT_FILE_NAME_LENGTH = 255;

/** An imported dose or carb amount resembles a logged one of equal value that is at most this far away. */
export const RESEMBLANCE_WINDOW_MINUTES = 15;
