import { defineActivity, defineContext, type Definition } from './definitions';

/** What is measured, eaten, injected or done. */
export const ENGLISH_ENTRY_VOCABULARY: Definition[] = [
  [
    { tag: 'noun', entryType: 'glucose' },
    `glucose|sugar|blood sugar|blood sugars|blood glucose|my sugars|sugars are|sugars were|bloods|
    glucose's|bg|bg's|b g|bgl|bs|bsl|finger stick|fingerstick|finger prick|hypo`,
  ],
  [{ tag: 'verb', entryType: 'glucose' }, 'took a reading|tested my blood|pricked my finger'],
  [
    { tag: 'hint', entryType: 'glucose' },
    `i'm|i am|i was|i'm at|i am at|i was at|sitting at|reading|readings|level|levels|my number|sugars|
    meter|glucometer|sensor|cgm|dexcom|libre|checked|rechecked|tested|retested|measured|scanned|woke up|
    low|high|running low|running high|ran low|ran high|running at|running a little|running a bit|
    down to|up to|back to|dropped to|
    fell to|crashed to|rose to|spiked to|jumped to|climbed to|peaked|to correct|corrected a`,
  ],
  [
    { tag: 'unit', entryType: 'glucose', attributes: { unit: 'mgdl' } },
    'milligrams per deciliter|milligrams per decilitre|mg per dl|mg per deciliter',
  ],
  [
    { tag: 'unit', entryType: 'glucose', attributes: { unit: 'mmoll' } },
    'millimole|millimoles|millimolar|milli moles|millimoles per liter|millimoles per litre',
  ],

  [{ tag: 'noun', entryType: 'carbs' }, 'carb|carbs|carbohydrate|carbohydrates|cho|carb count'],
  // Recognizers write "carbs" as "cards" and "carbs and" as "carbon".
  [
    { tag: 'unit', entryType: 'carbs' },
    'grams of cards|grams of carbon|grams of cars|grams of curbs|grams of carps|grams of glucose',
  ],
  [{ tag: 'verb', entryType: 'carbs', homophoneValue: 8 }, 'ate'],
  [{ tag: 'verb', entryType: 'carbs' }, 'eaten|snacked'],
  [{ tag: 'portion' }, "each|apiece|per serving|per slice|per piece|per cup|didn't finish|couldn't finish"],
  [
    { tag: 'meal' },
    'breakfast|brunch|lunch|lunchtime|dinner|dinnertime|supper|meal|meals|snack|dessert|food',
  ],
  [
    { tag: 'food' },
    `apple|apples|bagel|banana|bananas|bar|bars|beans|beer|beers|berries|biscuit|biscuits|bread|burger|burrito|
    cake|candy|cereal|chips|chocolate|coke|cookie|cookies|crackers|crisps|curry|donut|eggs|fries|fruit|
    granola|grapes|ice cream|jelly beans|juice|latte|milk|muffin|noodles|oatmeal|oats|orange|pancakes|
    pasta|pie|pizza|popcorn|porridge|potato|potatoes|pudding|jelly|stuffing|
    rice|salad|sandwich|smoothie|soda|soup|spaghetti|
    sushi|sweets|taco|tacos|toast|tortilla|waffles|wrap|yogurt|yoghurt|coffee with sugar|tea with sugar|
    chicken|fish|steak|cheese|nuts|lasagna|ramen|takeout|takeaway|leftovers|croissant|brownie|
    glucose tab|glucose tabs|glucose tablet|glucose tablets|glucose gel|sugar cubes`,
  ],

  [
    { tag: 'noun', entryType: 'insulin' },
    `insulin|bolus|basal|correction|injection|my shot|my dose|jab|rapid|rapid acting|fast acting insulin|
    short acting|long acting`,
  ],
  [{ tag: 'verb', entryType: 'insulin' }, 'bolused|bolussed|prebolused|pre bolused|injected|dosed'],
  [
    { tag: 'hint', entryType: 'insulin' },
    'took|taken|gave|dose of|corrected with|covered with|covered it with',
  ],
  [{ tag: 'unit', entryType: 'insulin' }, 'unit|units|unites|you knits|you nits|eunuchs|unix'],

  defineActivity('verb', 'walk', 'walked|hiked|strolled'),
  defineActivity('noun', 'walk', 'walk|walks|walking|hike|hiking|stroll'),
  defineActivity('verb', 'run', 'ran|jogged'),
  defineActivity('noun', 'run', 'run|running|jog|jogging'),
  defineActivity('verb', 'cycle', 'cycled|biked'),
  defineActivity('noun', 'cycle', 'cycle|cycling|bike|biking|bicycle|bike ride|spin|spinning|peloton'),
  defineActivity('verb', 'swim', 'swam|swum'),
  defineActivity('noun', 'swim', 'swim|swimming|pool'),
  defineActivity('verb', 'strength', 'lifted'),
  defineActivity(
    'noun',
    'strength',
    'weights|lifting|weightlifting|weight lifting|weight training|strength|resistance training|crossfit',
  ),
  defineActivity('noun', 'yoga', 'yoga'),
  defineActivity(
    'noun',
    'sport',
    `sport|sports|soccer|football|basketball|tennis|golf|volleyball|baseball|hockey|rugby|cricket|
    badminton|squash|pickleball|padel|boxing|karate`,
  ),
  [
    { tag: 'verb', entryType: 'activity' },
    `exercised|worked out|trained|danced|rowed|skied|skated|surfed|kayaked|stretched|gardened|mowed|raked|
    shoveled|shovelled|vacuumed|cleaned the house`,
  ],
  [
    { tag: 'noun', entryType: 'activity' },
    `activity|exercise|exercising|workout|work out|working out|training|gym|cardio|aerobics|hiit|pilates|
    zumba|dance|dancing|rowing|treadmill|elliptical|climbing|skiing|skating|stretching|tai chi|
    gardening|yard work|mowing|shoveling|housework|surfing|kayaking|snowboarding|jump rope|push ups|
    pushups|sit ups|squats`,
  ],

  defineContext('fasting', 'fasting|fasted|on waking|empty stomach'),
  defineContext('before_meal', 'before eating|before i eat|premeal|preprandial'),
  defineContext('after_meal', 'after eating|postmeal|postprandial'),
  defineContext('bedtime', 'bedtime|bed time|before bed|before sleep|going to bed|going to sleep'),

  [{ tag: 'grams' }, 'gram|grams|grammes|grahams'],
  [{ tag: 'milligrams' }, 'milligram|milligrams'],
  [
    { tag: 'otherUnit' },
    `mile|miles|miles an hour|miles per hour|kilometer|kilometers|kilometre|kilometres|meters|metres|
    yards|feet|steps|laps|lengths|blocks|reps|sets|pound|pounds|kilograms|stone|ounce|ounces|liters|
    milliliters|calories|percent|degrees|points|slice|slices|piece|pieces|cup|cups|glass|glasses|bowl|
    bowls|spoons|teaspoons|tablespoons|serving|servings|portions|exchanges|carb choices|carb servings|
    carb portions|carb exchanges|bread units|tablet|tablets|pill|pills|times|seconds|weeks|months|year|
    years|dollars|euros|st|nd|rd|th`,
  ],
  [
    { tag: 'otherSubject' },
    `weight|weigh|weighed|pressure|bp|pulse|heart rate|temperature|temp|fever|oxygen|ketone|ketones|
    cholesterol|a one c|protein|fat|fiber|fibre|salt|sodium|alcohol|wine|water|vitamin|metformin|
    ibuprofen|aspirin|tylenol|slept|sleep|nap|battery|age|room`,
  ],
  [
    { tag: 'nonEntry' },
    `ran out|run out|running out|low on|ran into|ran late|running late|buy|bought|order|refill|refilled|
    prescription|prescribed|pick up|picked up|primed|wasted|target|goal|ratio|basal rate|watched|watching|
    last time|used to|gave him|gave her|ran a fever`,
  ],
  [
    { tag: 'nonEntrySuffix' },
    `left|remaining|on board|iob|active|air shot|airshot|expired|expires|fridge|errands|average|averaged|
    per hour|per day|for every`,
  ],
];
