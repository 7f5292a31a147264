import { hasTag, type SpokenTime } from '../tokens';
import type { Clause } from './clauses';

/** A time that opens a clause also applies to later clauses: "at noon I ate 45 carbs and took 6 units". */
export function listClauseTimes(clauses: Clause[]): (SpokenTime | null)[] {
  let sharedTime: SpokenTime | null = null;
  let previousDay: SpokenTime = {};
  return clauses.map((clause) => {
    const timeTokens = clause.filter((token) => token.tag === 'time');
    if (timeTokens.length === 0) return sharedTime;
    const time = timeTokens.reduce((merged, token) => ({ ...merged, ...token.time }), previousDay);
    const isLeading =
      clause.find((token) => hasTag(token, 'time', 'quantity', 'number', 'verb'))?.tag === 'time';
    sharedTime = isLeading ? time : null;
    previousDay = { daysAgo: time.daysAgo, weekday: time.weekday };
    return time;
  });
}
