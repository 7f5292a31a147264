import { VERY_HIGH_VALUE, VERY_LOW_VALUE } from '../commonTerms';
import { GLUCOSE, INSULIN, MEDICATION, TAKE } from './terms';

const VOMITING = '(vomit\\w*|(throw\\w*|threw) up|puk\\w+|being sick)';
const OTHER_PERSON =
  '(he|she|son|daughter|husband|wife|mom|mum|mother|dad|father|friend|partner|child|kid|baby|brother|sister|grand\\w+|roommate|student|coworker|colleague|boyfriend|girlfriend|neighbou?r)';
const LOW = '(low|hypo|hypoglyc\\w+|crashing|dropping)';
const HIGH = `(high|hi|[3-6]\\d\\d|keton\\w+)`;

export const ENGLISH_URGENT_MEDICAL = {
  dosingError: [
    'overdos\\w+',
    `${TAKE} ... (too (much|many)|wrong|double|triple|twice|(\\d+|ten) times (my|the)) (\\w+ ){0,2}(${MEDICATION}|pen)`,
    `double (dos|bolus|inject)\\w+|(bolused|injected|dosed) twice|doubled (up on )?my ${MEDICATION}`,
    `(took|taken|injected|gave|given|had|did) ... ${MEDICATION} (twice|two times)`,
    `(took|taken|injected|gave|given|bolused|used) ... (${INSULIN}|\\d+) (instead of|in place of|rather than)`,
    [
      `(took|taken|injected|gave|given|bolused|swallowed|delivered) ... (${MEDICATION}|\\d+)`,
      'accident\\w*|by mistake|mistakenly|meant to (take|give|do)',
    ],
    `(mixed up|swapped|confused) (my |the |his |her )?(pens|insulins|${INSULIN})|mixed (my|the) (pens|insulins) up`,
    'pump ... (dumped|keeps delivering|wont stop|over ?deliver\\w*)',
    `(toddler|baby|child|kid|son|daughter|year old) ... (swallowed|got into|ate) (\\w+ ){0,2}my (\\w+ )?${MEDICATION}`,
    `${INSULIN} ... (thinking|thought) it was|forgot (id|i had|i) already (took|taken|dosed|bolused|injected)`,
    `(misread|typo|decimal|extra zero|wrong pen) ... ${INSULIN}|(used|grabbed) the wrong (pen|insulin|vial)`,
    [
      `${TAKE} ... ${MEDICATION}`,
      '(gave|took|did|injected) (it|another( one)?) (again|too|as well)|(we )?both (gave|dosed|bolused)|second time',
    ],
    `stack(ed|ing) ... ${INSULIN} ... (scared|dropping|too)|too (much|many) ${INSULIN} on board`,
    '(gave myself|injected|bolused|dosed|took|taken) (way |far )?too (much|many)(?! (time|on|of a)\\b)|over ?bolused',
    [`(took|injected|bolused|taken) ... ${INSULIN}`, 'no food|nothing to eat|cant eat'],
    '(pump|pod) (just )?(gave|delivered|pushed) ... (massive|huge|unexpected|by itself|on its own)',
  ],
  consciousness: [
    'unconscious|unresponsive|seizures?|seizing|convuls\\w+|(having|had|has) a fit|(is|hes|shes) fitting|collaps\\w+|slumped|keeled over|out cold|fainted|fainting',
    '(pass|passed|passing|black|blacked|blacking) out|(losing|lost|out of) consciousness|(going|about) to faint|(in|into) a (diabetic )?coma',
    '(wont|cant|isnt|not|doesnt|hard to|couldnt) (wake|waking|rouse|be woken)(?! up (early|for|to|on time|in time)\\b)',
    `(${OTHER_PERSON}|hes|shes) ... (not|isnt|wont|barely|stopped) (respond\\w*|conscious|awake|making (any |much )?sense|moving)`,
    'cant swallow|slurr\\w+|gone limp|(used|gave|given|give|injected|needed) ... (glucagon|baqsimi|gvoke)',
    'talking (nonsense|gibberish)|incoherent|eyes ... roll\\w* back|foaming|(shaking|jerking|twitching) (on the (floor|ground)|uncontrollably)|floppy',
    'cant get (him|her|them|my \\w+) (to )?(drink|swallow|wake|respond|up)|(hardly|barely|cant) (keep (him|her) awake|wake (him|her))',
    [`${LOW}|diabet\\w+|type (1|one)`, '(acting|seems|looks) drunk|doesnt (know where|recogni[sz]e)'],
    [
      `${OTHER_PERSON} (is|seems|looks|has gone|went)|hes|shes`,
      'confused(?! (about|by|why)\\b)|disoriented|limp|grey|gray|blue|clammy|lethargic|delirious|not (himself|herself)',
    ],
    [LOW, '(not|isnt|wont|barely|stopped) (respond\\w*|answer\\w*|making (any |much )?sense|coherent)'],
    '(everything|vision|room) (is |keeps )?going (dark|black|grey|gray)',
    '(wont|cant|not) open\\w* (his|her|their) eyes',
  ],
  severeLow: [
    `(${GLUCOSE}|im|hes|shes) ((is|are|at|of|now|just|still|only|says|reads|shows|showing|reading|hit|dropped|down|to|under|below) ){0,4}${VERY_LOW_VALUE}(?! and (have|was|just|newly|ive)\\b)(?<!\\b(im|hes|shes) \\d\\d)`,
    [VERY_LOW_VALUE, 'dropping|falling|arrows? down|shak\\w+|sweat\\w*|dizzy|juice|mg|mmol'],
    [`${LOW}|${GLUCOSE}|juices?`, '(wont|not|isnt|cant) (come|coming|go|going|get it|bring it) (back )?up'],
    ['juices?|tabs|glucose tablets|gel|treated', '(still|keeps?) (dropping|falling|crashing|going down|low)'],
    [
      LOW,
      '(im|hes|shes|is|very|getting|acting|and) (confused|disoriented)(?! (about|by|why)\\b)|(cant|barely|hardly) (see|stand|walk|move|speak|talk|type|get up|get (any )?(sugar|juice))|(no|dont have any) (sugar|food|juice|glucose)|nothing to (eat|treat)',
    ],
    '(having|in) a (severe|really bad|serious) (low|hypo)',
    [
      LOW,
      'aggressive|combative|(wont|refus\\w+( to)?|cant) (take|drink|eat|have) (any |the |his |her )?(sugar|juice|glucose|gel)(?! anymore\\b)',
    ],
    '(?<![\\d.])([56]\\d|3\\.\\d) (and|but) (still )?(falling|dropping|going down|crashing)',
    `${GLUCOSE} (just )?(keeps|wont stop|is still) (dropping|falling|crashing|plummeting)`,
    '(dangerously|critically|scary|severely) (low|high)|too (high|low) (to (read|register|measure)|for (the|my) meter)',
  ],
  ketoacidosis: [
    '(im|is|hes|shes|be|going|am i) (in|into) (dka|ketoacidosis)|(think|might|could|is this|feels like|signs of) ... (dka|ketoacidosis)',
    '(high|large|moderate|positive|rising) ketones|ketones? ... (high|large|moderate|rising|climbing|dark|purple|1\\.[5-9]|(?<!\\.)[2-9])',
    [
      VOMITING,
      `${HIGH}|${LOW}|dka|for (\\w+ )?(hours|days)|all (day|night|morning)|since|(cant|wont) stop|keeps?|nonstop|sleepy|drowsy|weak|thirsty|blood|breathing`,
    ],
    ['ketones', 'nause\\w+|stomach|drowsy|breathing|feel (sick|awful)'],
    'cant (keep|hold) (\\w+ ){0,3}(anything|water|fluids|food|liquids) down|cant (keep|hold) down',
    'fruity breath|(breath|smell\\w*) ... (fruity|acetone|pear drops|nail polish)',
    `${GLUCOSE} ... ${VERY_HIGH_VALUE}|(im|been|stuck|still|hes|shes) (at |over |above )?${VERY_HIGH_VALUE}`,
    `${GLUCOSE} (\\w+ )?(says|reads|reading|shows|showing|saying) (hi|lo)`,
    [HIGH, 'drowsy|lethargic|cant stay awake|breathing (\\w+ )?(fast|heavy|heavily|hard|weird\\w*)'],
    '(hes|shes|is|im) breathing (really |very |so )?(fast|heavily|deeply|strangely|funny|weird\\w*)',
  ],
  noInsulin: [
    '(ran|run|im|is|were|are|been|completely|totally) out of (my )?insulin|insulin (has )?(ran|run) out',
    '(have|has|got|had) no insulin(?! on board\\b)|no insulin (left|for|since|until)|(dont|doesnt) have (any )?insulin',
    '(cant|couldnt|(not|havent been|wont be) able to) (afford|get) (my |any |more )?insulin|ration\\w* (my )?insulin',
    '(without|havent (had|taken)) (my |any )?insulin (for|in|since)|(days?|hours) without (my |any )?insulin',
    [
      'pump (\\w+ )?(failed|broke|broken|died|stopped)',
      '(no|dont have( a| any)?) (backup|back up|pens?|syringes|spare)',
    ],
    [
      '(pump|pod|pen|vial|insulin) ... (fell off|ripped|empty|lost|stolen|smashed|froze|spoiled)',
      'no (spares?|backup|more|other|supplies)|last one',
    ],
    [
      'insulin',
      '(stolen|lost|smashed|spoiled|left it|empty) ... (\\w+ ){0,4}(closed|until|til|till|cant get|none)',
    ],
    '(last|final) (few )?(units|dose|drop) of insulin|(lost|stole) (all )?(of )?my insulin|insulin (was|got) stolen',
    'insulin (runs|will run|is running|is about to run) out|(running|about to run|almost|nearly) out of insulin|stretch\\w* (out )?(my|the) insulin|make (my|the) insulin last',
    '(ran|run|im|were|completely) out of (\\w+ ){1,3}insulin|down to (my|the) last (\\w+ )?(units|dose|drops?)',
    ['insulin|refill|prescription', '(none|nothing) left|have none'],
    [
      '(last|only) (\\w+ )?(vial|pen|cartridge|pod|insulin)',
      'dropped|broke\\w*|shattered|smashed|lost|empty|failed|froze\\w*|gone|stolen',
    ],
  ],
  otherEmergency: [
    'chest (pains?|pressure|hurts)|chest (is|feels) (\\w+ )?(tight|crush\\w+)|(pain|pressure|tightness) in (my|his|her) chest',
    '(cant|struggling to|hard to|barely|hardly) breathe?|(trouble|difficulty|not|isnt|stopped) breathing|short(ness)? of breath|gasping|cant catch my breath',
    'having a (stroke|heart attack)|face ... droop\\w*|(numb|weak)\\w* ... one side|cant (move|feel|lift) (my|his|her) (left|right)',
    'anaphyla\\w+|(throat|tongue|lips) ... (closing|swelling|swollen|blue)|sudden\\w* ... (blind|cant see|vision)',
    '(foot|toe|wound|ulcer) ... (black|pus|red streaks)|wont stop bleeding',
    '(call\\w*|need|get) (an |the )?(ambulance|911|999|112|paramedics)|(medical|this is an|is this an) emergency|should (i|we) go to (the )?(er|a e|hospital|emergency)',
    '(crushing|squeezing) ... chest|(left arm|jaw) ... (numb|pain|hurts|aches)',
    ['wound|ulcer|sore on|infected', 'fever|smells|chills|spreading'],
  ],
};
