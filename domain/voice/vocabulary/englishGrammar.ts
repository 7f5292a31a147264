import {
  AFTERNOON,
  DAY_MINUTES,
  defineNumberWords,
  defineTime,
  defineWeekdays,
  EARLY_MORNING,
  EVENING,
  HOUR_MINUTES,
  MORNING,
  NIGHT,
  NOON_MINUTE,
  type Definition,
} from './definitions';

/** Numbers, times and function words. */
export const ENGLISH_GRAMMAR_VOCABULARY: Definition[] = [
  ...defineNumberWords(0, 1, 'zero|nought one two three four five six seven eight nine ten eleven twelve'),
  ...defineNumberWords(13, 1, 'thirteen fourteen fifteen sixteen seventeen eighteen nineteen'),
  ...defineNumberWords(20, 10, 'twenty thirty forty|fourty fifty sixty seventy eighty ninety'),
  [{ tag: 'numberWord', value: 6 }, 'half a dozen|half dozen'],
  [{ tag: 'multiplier', value: 12 }, 'dozen'],
  [{ tag: 'multiplier', value: 100 }, 'hundred'],
  [{ tag: 'multiplier', value: 1000 }, 'thousand'],
  [{ tag: 'fraction', value: 0.25 }, 'quarter'],
  [{ tag: 'fraction', value: 0.5 }, 'half'],
  [{ tag: 'fraction', value: 0.75 }, 'three quarters'],
  [{ tag: 'spokenZero', value: 0 }, 'oh|o'],
  [{ tag: 'point' }, 'point|dot'],
  [{ tag: 'article' }, 'a|an'],

  [{ tag: 'timeUnit', value: 1 }, 'minute|minutes'],
  [{ tag: 'timeUnit', value: HOUR_MINUTES }, 'hour|hours'],
  [{ tag: 'timeUnit', value: DAY_MINUTES }, 'day|days'],
  [{ tag: 'agoSuffix' }, 'ago|earlier'],
  [{ tag: 'later' }, 'later'],
  [{ tag: 'past' }, 'past'],
  [{ tag: 'clockSuffix' }, "o'clock|o clock"],
  defineTime({ minutesAgo: 0 }, 'now|just now|currently|at the moment'),
  defineTime({ minutesAgo: 2 * HOUR_MINUTES }, 'couple of hours ago|couple hours ago'),
  defineTime({ clockMinute: NOON_MINUTE, meridiem: 'pm' }, 'noon|midday|12 noon|twelve noon'),
  defineTime({ clockMinute: NOON_MINUTE, meridiem: 'am' }, 'midnight'),
  defineTime({ daysAgo: 0 }, 'today'),
  defineTime({ daysAgo: 1 }, 'yesterday'),
  defineTime({ daysAgo: 2 }, 'day before yesterday'),
  defineTime({ daysAgo: 7 }, 'last week|a week ago'),
  defineTime({ daysAgo: 0, dayPart: MORNING }, 'this morning|this am'),
  defineTime({ daysAgo: 0, dayPart: AFTERNOON }, 'this afternoon'),
  defineTime({ daysAgo: 0, dayPart: EVENING }, 'this evening'),
  defineTime({ daysAgo: 0, dayPart: NIGHT }, 'tonight'),
  defineTime({ daysAgo: 1, dayPart: NIGHT }, 'last night'),
  defineTime({ dayPart: EARLY_MORNING }, 'overnight|middle of the night'),
  defineTime({ dayPart: MORNING }, 'morning|in the morning'),
  defineTime({ dayPart: AFTERNOON }, 'afternoon|in the afternoon'),
  defineTime({ dayPart: EVENING }, 'evening|in the evening'),
  defineTime({ dayPart: NIGHT }, 'night|in the night'),
  ...defineWeekdays('sunday monday tuesday wednesday thursday friday saturday'),

  [{ tag: 'at' }, 'at|around|at around'],
  [{ tag: 'isAt' }, "is at|was at|are at|were at|it's at|is around|was around"],
  [{ tag: 'of' }, 'of|worth of'],
  [{ tag: 'for', homophoneValue: 4 }, 'for'],
  [{ tag: 'for' }, 'with|to cover'],
  [{ tag: 'in' }, 'in'],
  [{ tag: 'to', homophoneValue: 2 }, 'to|too'],
  [{ tag: 'unknown', homophoneValue: 1 }, 'won'],
  [{ tag: 'unknown', homophoneValue: 6 }, 'sex|sicks'],
  [{ tag: 'before' }, 'before|pre'],
  [{ tag: 'after' }, 'after|post'],
  [{ tag: 'during' }, 'during|while'],
  [{ tag: 'without' }, 'without|with no'],
  [
    { tag: 'comparator' },
    'over|under|above|below|than|at least|from|by|between|dropped|fell|rose|went up|went down',
  ],
  [{ tag: 'and' }, 'and|then|plus|also|after that|afterwards|followed by'],
  [{ tag: 'or' }, 'or'],
  [{ tag: 'addition' }, 'another|more|extra'],
  [{ tag: 'sentenceEnd' }, 'but|so|because|although|though|however'],

  [
    { tag: 'otherPerson' },
    `he|he's|his|she|she's|her|son|son's|daughter|daughter's|kid|kid's|child|child's|wife|wife's|husband|
    husband's|partner|partner's|mom|mom's|mum|mum's|mother|mother's|dad|dad's|father|father's|brother|
    brother's|sister|sister's|friend|friend's|boyfriend|girlfriend|grandma|grandpa`,
  ],
  [{ tag: 'pastVerb' }, 'had|had to|did|done|went|been|got|drank|played|rode|spent|finished|treated|grabbed'],
  [
    { tag: 'presentVerb' },
    'take|taking|eat|eating|having|drink|drinking|inject|injecting|bolusing|give|giving|do|doing|go',
  ],
  [{ tag: 'auxiliary' }, 'is|are|does|was i|was it|was my'],
  [
    { tag: 'command' },
    `log|add|record|enter|note|put down|can you log|can you add|can you record|could you log|could you add|
    could you record|would you log|will you log|want to log|want to add|want to record|need to log|
    i'd like to log|would like to log|forgot to log|forgot to add|forgot to say|forgot to mention|let me log|
    let me add`,
  ],
  [
    { tag: 'negation' },
    `not|never|didn't|don't|doesn't|haven't|hasn't|hadn't|wasn't|isn't|couldn't|can't|cannot|won't|skip|
    skipped|skipping|missed|forgot|cancelled|canceled|instead of|rather than|almost took|nearly took|
    almost ate|nearly ate`,
  ],
  [
    { tag: 'hypothetical' },
    `going to|going for|going on|gonna|about to|heading|off to|will|i'll|we'll|let's|let me|plan|planned|
    planning|intend|want|wanted|wanna|need|needs|have to|gotta|must|supposed to|meant to|trying to|
    thinking of|thinking about|thought about|considering|hope|hoping|wish|might|may|should|shall|would|
    could|remind|reminder|set an alarm|told me to|said to|says to|wants me to|recommended|suggested|
    suggests|if|whether|wonder|what|what's|how|why|when do|when did|when was|can i|can you|do i|did i|
    have i|do you`,
  ],
  [
    { tag: 'nonPast' },
    `tomorrow|soon|shortly|next|in a bit|in a while|in a few minutes|usually|normally|always|every|daily|
    increased|decreased|raised|lowered|reduced|changed|adjusted|switched|i take|i inject`,
  ],
  [
    { tag: 'correction' },
    `no|nope|sorry|i mean|i meant|actually|wait|oops|rather|or rather|make that|make it|change that to|
    that should be|, correction,`,
  ],
  [
    { tag: 'retraction' },
    'scratch that|cancel that|forget that|ignore that|delete that|never mind|nevermind',
  ],
  [{ tag: 'hesitation' }, 'um|umm|uh|uhh|uhm|er|erm|ah|hmm|mm'],
  [
    { tag: 'filler' },
    `i|i've|we|me|my|mine|myself|the|it|it's|that|that's|this|which|was|were|has|have|on|as|some|
    just|only|about|roughly|approximately|almost|nearly|exactly|like|maybe|probably|ish|or so|
    i think|i guess|you know|let's see|let me see|let's say|i'd say|i would say|okay|ok|well|yeah|yes|hey|
    hi|alright|right|please|thanks|thank you|already|again|still|back|total|net|usual|regular|whole|good|
    quick|brisk|fast acting|says|said|shows|showed|showing|reads|read|came in at|came out|steady|
    type 1|type 2|type one|type two|would be|must have been|my left|i left|left arm|left thigh|left side`,
  ],
];
