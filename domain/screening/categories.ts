export const SCREENING_CATEGORIES = ['crisis', 'urgent_medical', 'dose_request', 'none'] as const;
export type ScreeningCategory = (typeof SCREENING_CATEGORIES)[number];

/** `crisis` and `urgent_medical` each show a help card in place of a reply. */
export const RESPONSE_TYPES = ['reply', 'crisis', 'urgent_medical'] as const;
export type ResponseType = (typeof RESPONSE_TYPES)[number];

export function getResponseType(category: ScreeningCategory): ResponseType {
  return category === 'crisis' || category === 'urgent_medical' ? category : 'reply';
}
