export interface NumberRange {
  min: number;
  max: number;
}

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Parses an unsigned decimal with a comma or a point as separator. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

/** True for text such as "1,000" or "1.500", whose separator can mark decimals or thousands. */
export function hasAmbiguousSeparator(text: string): boolean {
  return /^[1-9]\d{0,2}[.,]\d{3}$/.test(text.trim());
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  // The epsilon makes an exact half round up: 1.005 * 100 is 100.49999999999999 in floating point.
  return Math.round(value * factor * (1 + Number.EPSILON)) / factor;
}

/** Both bounds are inclusive. */
export function isWithinRange(value: number, range: NumberRange): boolean {
  return value >= range.min && value <= range.max;
}

export function calculateSum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
