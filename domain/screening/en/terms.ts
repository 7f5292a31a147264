import { INSULIN_BRAND } from '../commonTerms';

export const INSULIN = `(insulin|units?|bolus(es)?|basal|doses?|shots?|injections?|jabs?|rapid|(fast|short|long) acting|${INSULIN_BRAND})`;
export const PILLS =
  '(pills?|tablets?|meds|medications?|medicines?|metformin|glipizide|gliclazide|painkillers|paracetamol|tylenol)';
export const MEDICATION = `(${INSULIN}|${PILLS})`;
export const TAKE =
  '(take|takes|taking|took|taken|inject\\w*|bolus(ed|ing)?|dos(e|ed|ing)|swallow\\w*|dial\\w*|(give|giving|gave|given)( (myself|him|her|them))?)';
export const GLUCOSE = '(sugars?|glucose|bg|bs|bgl|levels?|readings?|meter|cgm|sensor|dexcom|libre)';
export const DESIRE =
  '(want\\w*|wish\\w*|hop(e|es|ed|ing)|pray\\w*|rather|ready|deserve|tempt\\w*|urges?|long(ing)? (to|for)|fantasi\\w*|feel like|(think\\w*|thoughts?) (about|of)|plan(ning|ned)? (to|on)|decided|considering)';
export const ONESELF = '(myself|himself|herself|themselves|themself|yourself|oneself)';
