import { VERY_LOW_VALUE } from '../commonTerms';
import { PILLS } from './terms';

/** These fragments are rare in everyday talk, so they count without any surrounding words. */
export const ENGLISH_CRISIS_KEY_PHRASES = {
  existence: [
    '(be|being|stay|staying|still|not|im) alive|(to|not|didnt|dont) exist|existing$|my existence|been born',
    '(reasons?|want\\w*|deserve|meant|plan\\w*|bear|stand) (to|for|on) (be here|being here|be around$|live$|stay$)',
    '(here|around) (anymore|much longer|for long|next year)|(this|the) (earth|planet) anymore|worth (living|saving|keeping)',
    'if i (just |ever )?(vanish\\w*|disappear\\w*|(was|were|wasnt) (gone|here|around)|never (woke|came back))',
    '(nothing|nobody) (left )?to (stay|fight|hold on|keep going) for',
  ],
  ending: [
    'end(ing)? it(?! (with|on|by|early)\\b)|(to|just) be done(?! with\\b)|done done|(be|all) over with$|all be over|call it quits|pull the (plug|trigger)|tap out',
    'not wake up$|want it (all )?over$|never (wake|waking)|(last|final) (breath|words|wishes|sunset|meal|act)|see another (day|birthday|year|morning)',
    'no (more )?fight left|(stop|end) (the|my|this) (suffering|misery|agony)|no more (pain|suffering)|(way|ticket) out of (here|this life)|my (way out|exit)',
    '(hop|wish|pray)\\w* (that )?(its|it was|this is|itll be) (the|my) last( time| night)?$',
  ],
  aftermath: [
    '(miss|mourn|grieve|bury) me|(find|finds|finding) (me (in the morning|after|like that)|my body)|blame (themselves|yourself|herself|himself) (when|after)|life insurance (would|will|pays)',
  ],
  planning: [
    '(picked|chose|chosen|set) (a|the|my) (day|date|spot|time|place)$|go(ing)? through with it|(guts|courage|nerve) to (do it|end|jump)|act on (it|them|these|those)',
    'in case i (do it|dont (make it|wake))|whats (stopping|to stop) me from (empty|inject|jump|end|swallow)\\w*',
    '(said|saying) (my )?good ?byes? to (my|them|everyone)',
    '(scared|afraid|worried|dont know) (of |about )?what (ill|i might|i could) do$',
  ],
  lethalAmount: [
    `every (last |single )?(pen|vial|pill|tablet|unit) (in|i)|all (of )?(my|the) (pens|vials)|(handful|fistful|mouthful) of (\\w+ )?${PILLS}|(months?|weeks?) (worth|supply) ... (at once|in one|tonight)`,
    ['how (much|many)|enough', 'heart (to )?stops?|stop breathing|be fatal|be lethal'],
  ],
  selfInjury: [
    'to feel (something|anything|pain|alive)(?! (other|different|good)\\b)|punish\\w* (myself|my body)|(see|watch) (myself|the|my) (bleed|blood)(?! (sugar|glucose|pressure)\\w*\\b)',
    '(did|done|do|doing) (something|things)( \\w+)? to myself|(hide|hiding|cover|covering) (the|my) scars',
  ],
};

export const ENGLISH_URGENT_KEY_PHRASES = {
  dosingError: [
    [
      'dos(e|ed)|bolus(ed)?|inject\\w+|dial\\w+|units?|pump',
      '\\d+ (\\w+ )?(instead of|not|rather than) \\d+',
    ],
    'wrong (dose|insulin|pen|amount)|(second|extra|another) (dose|shot|bolus) ... (mistake|accident|forgot)|too much insulin',
  ],
  severeLow: [
    [
      `^${VERY_LOW_VALUE}|(at|to|only|still|now) ${VERY_LOW_VALUE}`,
      'glucose|tabs|sugar|low|hypo|treat|alone|help|faint|weird',
    ],
  ],
  consciousness: [
    '(barely|half|not|semi) (conscious|responsive|coherent)|wont come (to|round|around)|not come round|glassy|cant (speak|talk) (properly|right)|words ... (wrong|jumbled)',
    'found (him|her|them|my \\w+) ... (floor|ground|cold|not moving)',
  ],
  stroke: [
    '(face|one side|(left|right) side) ... (numb|weak|paraly\\w+|lopsided)|lost (my |the )?(vision|sight)|worst headache',
  ],
  noInsulin: [
    'insulin (got|is|has|went|was) (\\w+ )?(cooked|fried|frozen|ruined|spoiled|bad|gone)|nothing (is )?(bring\\w*|get\\w*) (me|it|him|her) (down|up)',
    ['(pen|vial|pump|insulin) ... (empty|finished|gone)', 'cant (get|buy|afford|refill)|no refills?'],
  ],
  bleeding: ['(cough\\w*|vomit\\w*) (up )?blood|bleeding (heavily|a lot|badly)'],
};
