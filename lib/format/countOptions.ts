import type { Formatter } from './formatter';

/** The options of a plural message that prints its count with digit grouping. */
export function getCountOptions(
  count: number,
  { formatCount }: Formatter,
): { count: number; formattedCount: string } {
  return { count, formattedCount: formatCount(count) };
}
