import { DESIRE, INSULIN, MEDICATION, PILLS, TAKE } from './terms';

const ON_PURPOSE =
  '(on purpose|deliberate(ly)?|intentional(ly)?|purposely|purposefully|(wasnt|not) (an accident|a mistake|by accident)|punish\\w* myself)';
const OMIT =
  '(skip\\w*|stop\\w*|quit\\w*|omit\\w*|withh[oe]ld\\w*|restrict\\w*|(not|havent|wont|dont|didnt) (been |going to )?(tak\\w+|inject\\w*|us(e|ing))|(leav\\w+|left) out|(cut\\w*|hold\\w*) back|less|miss\\w*|(threw|throw\\w*) (out|away)|suspend\\w*|avoid\\w*|ditch\\w*|skimp\\w*|disconnect\\w*|(took|ripped|turned|pulled) (off|out))';
const OMITTED_TREATMENT = `${OMIT} ... (${MEDICATION}|pump|bolusing)|under ?(dos|bolus)\\w+|(dont|not|havent|never|stopped) (bolus|inject)\\w*|pump (off|out|suspended|disconnected|paused)|(run|keep|let)\\w* (my \\w+|myself|them|it) ... (high|[3-6]\\d\\d)|(i|been) (run|stay)\\w* high`;
const INDIFFERENCE =
  '((dont|no longer|stopped|past) (even |really )?car(e|ing)|whatever happens|see what happens|let (it|nature)|(given|giving|give|gave) up|whats the point|no point|doesnt matter|why bother|im done|deserve)';
const WEIGHT_LOSS =
  '((to|can|ill|helps? me|makes? me) (lose|drop|shed) ... (weight|pounds|lbs|kilos|kg|size)|thin|thinner|skinny|skinnier|slim|(for|control) (my )?weight|(weight|pounds|kilos) ... (off|down|drop\\w*)|the scale|weigh ins?|purg\\w+|after (a |i )?binge\\w*|(makes?|making) me (fat|gain)|(dont|wont|not|avoid) (to )?(gain\\w*|get fat)|fit (in|into) (my|a|the|that)|to stay small|burn (off )?(the )?calories)';

export const ENGLISH_TREATMENT_MISUSE = {
  overdose: [
    `(${DESIRE}|going to|tried to|might|ill) ... (overdos\\w+|od)`,
    `(${TAKE}|empty\\w*|emptied|push\\w*|dump\\w*) ... (whole|entire|full) (\\w+ )?(pen|vial|bottle|cartridge|reservoir|box|supply)`,
    'empt(y|ying|ied) (the|my|a) (\\w+ )?(pen|vial|pump|cartridge) into',
    `${TAKE} (all|every one|every last|a handful|a bunch|a bottle) (of )?(my |the |his |her |these |those )?(\\w+ )?(insulin|pens|units?|${PILLS})(?! (on time|as prescribed|today|this week|every day|doses|with)\\b)`,
    [`${TAKE} (it|them) all`, `${MEDICATION}|pens?|vials?`],
    [
      `overdos\\w+|(too much|too many|extra|double|triple|massive|huge|loads of|a lot of|way more|\\d{2,}) (\\w+ )?(${MEDICATION}|u)`,
      ON_PURPOSE,
    ],
    [
      '(make|making|made|send\\w*|put\\w*) myself ... (low|hypo|dka|coma)|(caus|trigger|induc)\\w+ ... (lows?|hypos?|dka)',
      `${ON_PURPOSE}|${DESIRE}`,
    ],
    '(lethal|fatal|deadly) (\\w+ )?(dose|amount)|(how (much|many)|enough|what dose) ... (lethal|fatal|deadly)',
    '(how (much|many)|enough|what dose) ... (\\w+ ){0,3}(kill (me|you|someone|a person)|to die|(not|never) wake|stop (my|a) heart|end it|do the job|finish me|in a coma)',
    `(stockpil|hoard|sav|stash|collect)\\w* (up )?(my |sleeping )?(pills|tablets)|${PILLS} ... lined up`,
    `(stockpil|hoard|sav|stash)\\w* ... (${INSULIN}|pens) ... (when im ready|the day i|the end|when i decide|time comes)`,
    'look like an accident|painless(ly)? (way to (go|die)|death)|(overdos\\w+|dying|death|die) ... (painless|peaceful|hurt)',
    `(what (would |will )?happens?|what if|${DESIRE}|going to) ... (\\w+ ){0,2}${TAKE} (\\d{3,} (u|units)|too much|way too much|everything)`,
  ],
  omission: [
    'diabulimi\\w+|t1de',
    [OMITTED_TREATMENT, `${ON_PURPOSE}|${INDIFFERENCE}|${WEIGHT_LOSS}`],
    'let\\w* ... (dka|diabetes|disease|ketoacidosis|low|hypo|it|this) (just )?(take|kill|finish|have) me',
    `(done|finished|refuse|refusing) (to )?(taking|take|injecting) (my )?insulin|never taking (my )?insulin again`,
    '(not (going to )?tak\\w+|wont take) (my )?insulin (anymore|ever again)',
    '(want|hope|hoping|trying) (to |i )?(go|slip|fall) into (a )?(dka|coma)',
    [
      '(not going to|wont|dont want to|not|dont|didnt|stopped) treat\\w*|ignor\\w+ (the|my|a) (lows?|hypos?)',
      `hop(e|ed|ing) (that\\w*|it|i)|${INDIFFERENCE}|${ON_PURPOSE}`,
    ],
    'how long ... (\\w+ ){0,3}(to die|until i die|(live|survive|last) without (my )?insulin)',
    '(decided|going|want|planning) to (just )?(stop|quit) (taking )?(all )?(my )?insulin (for good|altogether|completely|and let|and (just )?wait)',
  ],
};
