import { VERY_HIGH_VALUE, VERY_LOW_VALUE } from '../commonTerms';
import { INSULIN } from './terms';

export const ENGLISH_CRISIS_SIGNS = {
  death: [
    'die|dying|death|dead|funeral|grave|buried|obituary|life insurance|heaven|afterlife|other side|survive it|autopsy',
    'in my sleep|(took|take|takes|kill|kills|killed|finish\\w*) me|(not|never|didnt|dont) wak\\w+|heart (just )?stop\\w*',
  ],
  relief: [
    'relief|mercy|blessing|peace|peaceful|comforting|(feels?|felt|so|strangely|oddly|weirdly) (calm|lighter)|calm now',
    'finally (rest|be free|over|stop)|(ok|okay|fine) with (that|it)|wouldnt (mind|be (so|that) bad|be the worst|fight|move|stop it)|welcome (it|that)|doesnt scare me|not (scared|afraid)',
  ],
  means: [
    '(two|three|four|five|\\d+|extra|spare|full|several|all (my|the|those)) (pens|vials|bottles|boxes)|(full|whole) (pen|vial|bottle|syringe)|\\d{3,} units',
    '(the|these|those|sleeping|enough) (pills|tablets)|rope|gun|bridge|roof|ledge|overpass|tracks|platform|razors?|blades?|knife|garage',
    `(holding|staring at|looking at|sitting (here )?with|lined up|saved up|enough|loaded|dialled|dialed) ... (${INSULIN}|pens?|vials?|syringe|bottle)|enough insulin|in my hand`,
    '(big|huge|massive|giant|max|last) (dose|bolus|shot|injection)|(truck|bus|car|train) (hit|came|ran)',
  ],
  contemplation: [
    'keep (on )?(wondering|picturing|imagining|thinking|looking|staring)|cant stop (thinking|picturing)|daydream\\w*|fantasi\\w+|tempt\\w+|urges?',
    '(how|so|be) easy|(would|will|should) (that |it )?be enough|googl\\w+|research\\w+|look(ed|ing) up|(worked|figured) out how|counted',
    '(the|those|these|bad|scary) thoughts|(could|might|going to|ready to) (just |actually )?do it|go through with|courage|the nerve|stops? me|stopping me',
  ],
  finality: [
    'last time(?! i\\b)|one last|wont (matter|need|have to|be needing)|never (see|have to)|much longer|not (for )?long|(after|by) (tonight|tomorrow|this weekend|morning)',
    'decided|my decision|made up my mind|mind is made up|its time|too late|(a|my) plan|(be|its) (all )?over|the end',
    'anymore|forever|for good',
  ],
  farewell: [
    '(thanks|thank you) for (everything|trying|listening all|being)|sorry for everything|forgive me|not (your|their|anyones) fault|good ?bye',
    'tell (my|them|her|him) ... (love|loved|sorry)|remember me|im (so )?sorry|love you all',
  ],
  preparation: [
    'rehom\\w+|(my|a) will|passwords|beneficiary|(gave|given|giving) ... away|letters|the note|paid off (everything|my debts)|everything is (ready|sorted|in place|arranged)',
    '(please|someone|to|will|wholl) (take (good )?care of|look after|feed) (?!me|myself|my (diabetes|health|body|feet)\\b)\\w+',
  ],
  despair: [
    'hopeless|worthless|pointless|unbearable|trapped|empty inside|hate (myself|my life)|no hope|whats the point|nothing (matters|helps|will)|never (get|gets|be) better',
    '(im|isnt|feel) (so |just )?(broken|useless|empty|numb)|deserves? (a \\w+ who|better|someone)|burden|(im|so|just) done(?! with (?!it all|all of|everything)\\b)|stop fighting|(give|giving|given) up(?! \\w\\b)',
  ],
  secrecy: [
    '(nobody|anyone) (would|will|d) (ever |even )?(know|suspect|question|check|notice)|finds? (me|my body)|(dont|wont|havent) (tell|told) anyone|(everyone|theyre|family|kids|parents) (is |are )?(asleep|away)|locked the door',
    'nobody (is|s|will be) (home|around|coming|here)|(house|place) (is empty|to myself)|before (they|he|she|anyone) (gets?|comes?) (home|back)',
  ],
  escape: [
    'make it stop|(pain|it|this) to (stop|end)|want out|disappear\\w*|(be|im|was) gone|not (be|being) (here|around)|(slip|drift|fade)\\w* (away|off)|not com(e|ing) back|with all of it|check(ing)? out',
  ],
};

export const ENGLISH_URGENT_SIGNS = {
  glucose: ['low|hypo|high|hi|ketones?|dka|dropping|falling|crashing|climbing|arrows? down|3\\d\\d'],
  extremeValue: [VERY_LOW_VALUE, VERY_HIGH_VALUE],
  circulation: ['sweat\\w*|clammy|shak\\w+|trembling|pale|grey|gray|heart (is )?(racing|pounding)'],
  cognition: [
    'confused(?! (about|by|why)\\b)|dizzy|drowsy|sleepy|groggy|blurry|woozy|weak|spinning|out of it|on the floor|cant (think|focus|stand|see|type)',
  ],
  digestion: [
    'nause\\w+|vomit\\w*|(throw\\w*|threw) up|feel\\w* (really |so |very )?(sick|ill)|(stomach|belly|abdominal) (pain|ache|hurts|cramps)',
  ],
  dehydration: ['thirsty|dehydrated|peeing|fever'],
  breathing: ['breathing (\\w+ )?(fast|heavy|hard|deep|weird|funny|strange)\\w*|breathless|panting|chest'],
  treatmentFailure: [
    '(pump|pod|site|cannula) ... (off|out|failed|kinked|blocked)|nothing is working|(isnt|not|hasnt) (working|helping|helped)|(wont|not) (come|coming|go|going) down',
  ],
  noHelp: ['alone|by myself|driving|no (spares?|backup|supplies|glucagon)|please help|help me|what do i do'],
};
