import { INSULINS, type Insulin } from '../../insulinList';
import { HOUR_MINUTES, type Definition } from './definitions';

/** Short forms, and spellings that general-purpose speech recognizers are likely to produce. */
const SPOKEN_VARIANTS_BY_NAME: Record<string, string[] | undefined> = {
  Basaglar: ['basa glar', 'basil glar'],
  Fiasp: ['fee asp', 'fi asp'],
  Humalog: ['huma log', 'human log', 'humalogue', 'hemolog', 'umalog'],
  'Insulin isophane (NPH)': ['nph', 'isophane'],
  'Insulin glargine': ['glargina'],
  Lantus: ['lantis', 'lantos', 'lentus'],
  Levemir: ['leve mir', 'levamir', 'levimir'],
  NovoLog: ['novo log', 'nova log', 'novalog'],
  NovoRapid: ['novo rapid', 'nova rapid', 'novorrapid'],
  Toujeo: ['tujeo', 'toujeos'],
  Tresiba: ['treseba', 'traceba', 'treciba'],
};

const SPOKEN_MIX_RATIOS = {
  '70/30': 'seventy thirty',
  '75/25': 'seventy five twenty five',
  '50/50': 'fifty fifty',
};

/** Includes mix ratios, so that their numbers are never read as a dose. */
function listSpokenForms(name: string): string[] {
  const shortName = name.replace(/^Insulin | Mix(?= \d)/, '');
  const ratioForms = Object.entries(SPOKEN_MIX_RATIOS).flatMap(([ratio, words]) =>
    [name, shortName].flatMap((form) => [form.replace(ratio, words), form.replace('/', ' ')]),
  );
  return [...new Set([name, shortName, ...ratioForms, ...(SPOKEN_VARIANTS_BY_NAME[name] ?? [])])];
}

function defineInsulinName(insulinName: string, rxcui: string | null): Definition {
  return [
    { tag: 'noun', entryType: 'insulin', attributes: { insulinName, rxcui } },
    listSpokenForms(insulinName).join('|'),
  ];
}

function defineInsulin({ name, brandName, aliases, rxcui }: Insulin): Definition[] {
  return [brandName ?? name, ...aliases].map((insulinName) => defineInsulinName(insulinName, rxcui));
}

/** Symbols, abbreviations and product names, which are the same in every language. */
export const COMMON_VOCABULARY: Definition[] = [
  ...INSULINS.flatMap(defineInsulin),
  // Each of these names several products, so it has no rxcui.
  ...['Humulin', 'Novolin'].map((name) => defineInsulinName(name, null)),
  [{ tag: 'noun', entryType: 'insulin', attributes: { insulinName: '70/30', rxcui: null } }, '70/30'],
  [{ tag: 'unit', entryType: 'glucose', attributes: { unit: 'mgdl' } }, 'mg/dl|mgdl'],
  [{ tag: 'unit', entryType: 'glucose', attributes: { unit: 'mmoll' } }, 'mmol/l|mmol|mmoll|mmols'],
  [{ tag: 'unit', entryType: 'insulin' }, 'u|iu|ui'],
  [{ tag: 'grams' }, 'g|gr|grs|gm|gms'],
  [{ tag: 'milligrams' }, 'mg'],
  [{ tag: 'timeUnit', value: 1 }, 'min|mins'],
  [{ tag: 'timeUnit', value: HOUR_MINUTES }, 'h|hr|hrs'],
  [{ tag: 'otherUnit' }, '%|k|km|m|kg|kilo|kilos|lb|lbs|oz|ml|l|mcg|kcal|cal|bpm|mph|mmhg|mmol/mol|x|€'],
  [{ tag: 'otherSubject' }, 'a1c|hba1c|$|ozempic|mounjaro|trulicity|jardiance|paracetamol|glucagon'],
  [{ tag: 'fraction', value: 0.25 }, '1/4|¼'],
  [{ tag: 'fraction', value: 0.5 }, '1/2|½'],
  [{ tag: 'fraction', value: 0.75 }, '3/4|¾'],
  [{ tag: 'clockSuffix', time: { meridiem: 'am' } }, 'am|a.m.|a.m|a m'],
  [{ tag: 'clockSuffix', time: { meridiem: 'pm' } }, 'pm|p.m.|p.m|p m'],
  [{ tag: 'and' }, '&|+'],
  [{ tag: 'comma' }, ','],
  [{ tag: 'sentenceEnd' }, '.|;|!'],
  [{ tag: 'hesitation' }, '...'],
  [{ tag: 'questionMark' }, '?'],
];
