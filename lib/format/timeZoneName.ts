export function formatTimeZoneName(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}
