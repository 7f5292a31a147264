import type { EntrySource, InsulinActionClass } from './entries';
import { INSULINS, type Insulin } from './insulinList';

function listSearchTerms(insulin: Insulin): string[] {
  return [insulin.brandName ?? insulin.name, ...insulin.aliases].map((term) => term.toLowerCase());
}

/** Matches each word of `query` against brand, ingredient and aliases. Prefix matches are listed first. */
export function searchInsulins(query: string): Insulin[] {
  const normalizedQuery = query.trim().toLowerCase();
  const queryTokens = normalizedQuery.split(/\s+/);
  const matches = INSULINS.filter((insulin) => {
    const searchText = [insulin.name.toLowerCase(), ...listSearchTerms(insulin)].join(' ');
    return queryTokens.every((token) => searchText.includes(token));
  });
  const isPrefixMatch = (insulin: Insulin): boolean =>
    listSearchTerms(insulin).some((term) => term.startsWith(normalizedQuery));
  return [...matches.filter(isPrefixMatch), ...matches.filter((insulin) => !isPrefixMatch(insulin))];
}

/** Vendor files give a dose an action class but no name, so an edit must keep the class instead of deriving it. */
export function hasImportedActionClass(entry: { source: EntrySource; insulinName: string | null }): boolean {
  return entry.source === 'import' && entry.insulinName === null;
}

/** Looks an insulin up by rxcui, then by exact name. Free text gets the action class `unknown`. */
export function identifyInsulin(
  insulinName: string | null,
  rxcui: string | null,
): { rxcui: string | null; insulinActionClass: InsulinActionClass } {
  const normalizedName = insulinName?.trim().toLowerCase() ?? '';
  const insulin =
    INSULINS.find((candidate) => candidate.rxcui === rxcui) ??
    INSULINS.find((candidate) => listSearchTerms(candidate).includes(normalizedName));
  return { rxcui: rxcui ?? insulin?.rxcui ?? null, insulinActionClass: insulin?.actionClass ?? 'unknown' };
}
