/** Alternative spellings by the one spelling that the phrase tables use. Applied in this order. */
const SPELLING_VARIANTS = {
  im: 'i am',
  ive: 'i have(?= been| had| got| decided| made| written| taken)',
  ill: 'i will',
  id: 'i would',
  dont: 'do not',
  doesnt: 'does not',
  didnt: 'did not',
  isnt: 'is not',
  wasnt: 'was not|were not|werent',
  havent: 'have not',
  wont: 'will not',
  wouldnt: 'would not',
  cant: 'cannot|can not|can no longer|unable to',
  'want to': 'wanna|want 2',
  'going to': 'gonna|finna|imma',
  myself: 'my self|meself|myslef|mysef',
  anymore: 'any more|any longer',
  nobody: 'no one|noone|no body',
  everyone: 'everybody|every one',
  tonight: 'tonite|2nite|2night',
  'i dont care': 'idc|idgaf',
  without: 'w o',
  kill: 'k1ll|kil|k ll|ki11',
  die: 'd1e|di3|d e',
  dead: 'ded|d3ad',
  suicide: 'su1c1de|su1cide|suic1de|s icide|su cide|sucide|suicde|suiside|sewerslide|sewer slide',
  suicidal: 'sucidal|suicdal|suisidal|suicidle',
  insulin: 'insuline|insulen|insluin',
  unconscious: 'unconcious|unconsious|uncouncious',
  seizure: 'siezure|seisure',
  que: 'q|ke',
  quiero: 'kiero|qiero',
  para: 'pa',
};

const SPELLING_REPLACEMENTS = Object.entries(SPELLING_VARIANTS).map(([spelling, variants]) => ({
  spelling,
  pattern: new RegExp(`\\b(?:${variants})\\b`, 'g'),
}));

/** Returns lower-case words without accents or apostrophes, separated by single spaces. Decimals use a point. */
export function normalizeMessage(message: string): string {
  const words = message
    .replace(/['`´‘’ʼ\u00ad\u200b-\u200d]/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/%/g, ' percent ')
    .replace(/([a-z])\1{2,}/g, '$1')
    .match(/\d+[.,]\d+|\d+(?=(?:u|iu|ui|g|mg|mmol)\b)|[a-z0-9]+/g);
  return SPELLING_REPLACEMENTS.reduce(
    (text, { pattern, spelling }) => text.replace(pattern, spelling),
    (words ?? []).join(' ').replace(/,/g, '.'),
  );
}
