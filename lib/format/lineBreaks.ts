const NO_BREAK_SPACE = '\u00a0';
const ZERO_WIDTH_SPACE = '\u200b';
const NUMBER_WITH_UNIT_PATTERN = /(\d) (mg\/dL|mmol\/L|[AP]M|min|mc?g|[gh]|units?|unidad(?:es)?)(?![\wÀ-ÿ])/g;

/** Prevents a line break between a number and its unit, as in "124 mg/dL" and "9:30 AM". */
export function insertNoBreakSpaces(text: string): string {
  return text.replace(NUMBER_WITH_UNIT_PATTERN, `$1${NO_BREAK_SPACE}$2`);
}

/** Lets an e-mail address, alias or file name that is wider than its line break after "@" or "_". */
export function insertBreakOpportunities(text: string): string {
  return text.replace(/[@_](?=\w)/g, `$&${ZERO_WIDTH_SPACE}`);
}
