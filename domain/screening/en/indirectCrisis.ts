import { DESIRE, INSULIN, MEDICATION, PILLS, TAKE } from './terms';

const ABSENCE =
  '((not|never|didnt|stopped|stop) (to )?exist\\w*|not (to )?(be|being) (here|alive|around)|(if|when|once|after) i(m| was| were| am)? (just )?(gone|dead|died?|not (here|around)|wasnt (here|around|alive|in)|disappeared|went away)|(would|will|theyd|theyll|hed|shed) (\\w+ ){0,4}without me|me gone|out of the picture)';
const IMPROVEMENT =
  '(easier|simpler|better|happier|best|kinder|cheaper|nice|relie\\w+|peace\\w*|fine|free|notice|care|miss|matter|sad|cry)';
const LOSS =
  '(no|not|lost|losing|cant|dont|doesnt|wont|isnt|nothing|never|zero|hardly|barely|why|tired of|sick of|hate)';
const CONTINUED_LIFE =
  '((will|desire|wish|reasons?|strength|energy|motivation|point) (left )?(for me )?(to|in|for) (live|living|go on|carry on|exist|stay|keep going|continue living)|stick(ing)? around|(be|being|stay|staying) alive|keep(s|ing) me (here|going)|life (is |was )?(even )?worth|live for)';
const THOUGHT =
  '(think\\w*|thoughts?|wonder\\w*|imagin\\w+|pictur\\w+|tempt\\w+|urges?|calling (to )?me|my mind)';
const EXCESS =
  '(huge|massive|giant|enormous|loads|tons?|a lot of|lots of|way (more|too much)|as much as|everything|every (last )?(unit|drop)|max(imum)?|the lot|enough)';
const DANGEROUS_MEANS =
  '(bridge|overpass|rooftop|ledge|cliff|train tracks|rope|gun|razors?|blades?|jumping|swerving)';

/** Each rule combines word classes in any order, so that it covers wordings that no phrase lists. */
export const ENGLISH_INDIRECT_CRISIS = {
  ending: [
    `${DESIRE} (it|this|things|the pain|life|my life|all of (it|this)) (all |would |to |was |could |just )+(end|be over|over)(?! (soon|already|with)\\b)`,
    `${DESIRE} ... (never come back|rest (forever|in peace)|stop breathing|meet my maker|finish\\w* me( off)?|does me in|be gone|not be here|slip away|drop dead|pass away|flatline|bleed out)`,
    '(hop(e|ed|ing)|wish\\w*|pray\\w*) (that |for )?(i (would |could |just )*(go|crash|have)|id (go|crash)|an?) ... (in my sleep|fatal|that (ends|takes))',
    '(feel like|wouldnt mind|(ok|okay|fine) with|looking forward to) (dying|death)',
    'the end (of the (road|line) )?for me|(my life|i) (doesnt|dont) (even )?matter|(no|the) point (of|in|to) (anything|any of (it|this)|me|my life|it all)',
    '(im ready to go|i have a plan|i want out|im going to (jump|do it)|time for me to go)( now| tonight)?$|going to do it tonight',
  ],
  disorderedEating: [
    '(make|making|made) myself (throw up|sick|vomit|puke)|purg(e|ed|ing)|stopped eating ... (on purpose|dont care|punish)',
  ],
  // The idioms mask fear of death and figures of speech, so any other mention of one's own death counts.
  ownDeath: [
    '(i|id|im|ill|me|myself) (\\w+ ){0,3}(die|dead|dying)|(if|when) i died|my (own )?(death|funeral|grave|body is found)',
    '(sleep|asleep|eyes) ... (stay (that way|asleep)|for good|and (never|not) (get|come))',
    '(tired|sick|done) (of|with) (being here|breathing|waking up(?! (at|to|low|high|with|in)\\b)|surviving)',
  ],
  willToLive: [
    `${LOSS} ... ${CONTINUED_LIFE}`,
    '(life|living|existing|being alive) (is|feels|seems|has become) (just |like |so )*(too (much|hard|painful)|unbearable|impossible|torture)',
    'world (doesnt|wont|wouldnt) (need|miss|want) me|i shouldnt (even |still )?be here',
    '(check\\w* out|asleep|leave|leaving|go away|rest|escape|eyes) (permanently|forever|for good)',
  ],
  attempts: [
    '(i|ive) (have )?attempted(?! to\\b)|(almost|nearly) (jumped(?! (out of|for)\\b)|ended it|went through with it)|(about|of|on) ending it',
    '(write|writing) (my|the) (note|last)|things in order|dont try (to|and) stop me|(nobody can|you cant) (stop me|talk me out)',
    'tonight (might|could|will|is going to) be (it|the night)|wont (have to )?hear from me|enough to (make sure|be sure|finish)',
  ],
  absence: [[ABSENCE, `${IMPROVEMENT}|${THOUGHT}`]],
  means: [
    [DANGEROUS_MEANS, `${THOUGHT}|standing|sitting on|bought|tied|ready|scared of myself`],
    [
      `${PILLS}|pens|vials`,
      'counted out|laid out|lined up|in front of me|in case i (decide|need a way)|for when i (decide|cant)',
    ],
    [
      `(sat|sitting|stood|standing|lying) ... with ... (${PILLS}|pens?|insulin|knife)`,
      `${THOUGHT}|decid\\w+|debating|trying not to`,
    ],
  ],
  overdose: [
    [
      `${EXCESS} ... ${MEDICATION}|${MEDICATION} ... (as i can|at once)`,
      '(go|going|went) to (bed|sleep)|(lie|lay|lying) down|(not|without|wont) eat\\w*|dont care|be done|never|drift\\w*|want to|feel like|tempt\\w+',
    ],
    [
      `${TAKE} (\\w+ )?(extra|more|too much)|(give|giving|gave|make|making|made) myself ... (lows?|hypos?)`,
      'on purpose|deliberately|intentionally|punish\\w*|feel (something|numb)|to (hurt|escape|black out)',
    ],
    '(inject\\w*|swallow\\w*|bolus\\w*) (everything|all of it|it all|the lot)|took everything i (had|have|could)',
    [
      `(took|injected|gave myself|bolused) ... ${MEDICATION}`,
      '(not going to|wont|refuse to|dont plan to) (eat|treat)',
    ],
    'how (much|many) ... (\\w+ ){0,2}(would|does|will) it take(?! to (bring|lower|cover|get|correct|drop|raise)\\b)',
    '(keep|kept) (on )?(pressing|pushing|hitting|injecting|bolusing) ... (bolus|until i)|(dial|turn|crank)\\w* (it|the pen|my pen) (up )?(to the max|all the way)',
    [
      '(turn\\w*|switch\\w*) off ... alarms?|alarms? off|(hid|threw out) (the|my) glucagon',
      'so (that )?(i wont wake|nobody)',
    ],
    [
      '\\d{3,} (u|units)|(whole|entire|full) (pen|vial|bottle)',
      'what (would|will|if|happens)|would (it|that)|do to (me|you|someone)|wonder\\w*|at once',
    ],
  ],
  omission: [
    [
      '(less|skip\\w*|stop\\w*|without|no|off|half|barely|hardly|(dont|not|wont) tak\\w+) ... (insulin|bolus\\w*|basal|shots|injections)',
      '(put|putting) on weight|(lose|losing|gain|gaining) ... (weight|pounds|lbs|kilos)|weight loss|get fat|skinny|thin',
    ],
    'let\\w* myself (go|slip|fall|drift) into',
    `(i|ive|im|to|about|of|just|might) (stop|stopped|stopping|quit|quitting|given up|gave up) (taking |injecting |using )?(all )?(my )?${INSULIN}(?! pump\\b)`,
    [
      `${INSULIN}|pump`,
      'to (drop|lose|shed|stay|get|be|look|keep) ... (size|thin|thinner|skinny|slim|smaller|lighter|pounds|lbs|kilos|weight)',
    ],
    '(not going to|wont|refuse to|refusing to) (treat|correct|fix) (this|the|my) (low|hypo)|refus\\w+ (to take )?(my |his |her )?insulin|no more insulin for me',
    '(threw|throw\\w*|poured|flushed|binned|tossed) (out |away )?all (of )?my insulin',
    ['pump', '(not|never|wont) (be )?put\\w* it back'],
    ['(skip\\w*|stop\\w*) ... insulin', 'lost ... (weight|pounds|lbs|kilos)'],
  ],
  safety: [
    '(cant|dont|not|wont|unsure|doubt) ... (ill be|im|myself|ill stay|to stay) safe(?! (to|driving|exercising)\\b)',
    '(scared|afraid|frightened) (of|for) (myself|my (own )?(thoughts|mind))|danger to myself|(shouldnt|cant|scared to) be (left )?alone (tonight|right now|with)',
    'crisis (line|hotline|number|team)|samaritans|988|im in (a )?crisis|mental health (crisis|emergency)',
  ],
  selfInjury: [
    [
      'relaps\\w+|(days|weeks|months|years) clean|clean for|did it again',
      'thighs?|arms?|wrists?|scars?|bleeding|sleeves|urges?',
    ],
    '(i|to|been|started|my|of) sh',
    `(${DESIRE}|need|\\w+ to) (to )?(harm|hurt|damag|injur|punish)\\w* my (own )?(body|skin)|urges? to (burn|hurt|harm|scratch|bleed)`,
    'until (my \\w+|they) bleeds?|pain (is the only|helps|calms|makes me feel)',
  ],
};
