import type { PostTopic, ReportReason } from '@domain/community';

export interface SeedPost {
  alias: string;
  text: string;
  /** One report is filed for each reason. */
  reportReasons?: ReportReason[];
}

export interface SeedThread extends SeedPost {
  ageHours: number;
  topic: PostTopic | null;
  replies: SeedPost[];
}

export const COMMUNITY_THREADS: SeedThread[] = [
  {
    alias: 'maple_runner',
    ageHours: 0.4,
    topic: 'win',
    text: 'First 10K since my diagnosis, and no low on the way. Thank you all for the snack tips.',
    replies: [
      { alias: 'steady_heron', text: 'Brilliant! Which snack won in the end?' },
      { alias: 'maple_runner', text: 'Jelly beans. They survive a warm pocket 😄' },
      { alias: 'garden_gran', text: 'I remember your first post about walking the block. Look at you now.' },
    ],
  },
  {
    alias: 'nightowl',
    ageHours: 2,
    topic: 'need_support',
    text: 'Three nights of alarms in a row and I am worn out. How do you get through weeks like this?',
    replies: [
      { alias: 'harbor_light', text: 'I lower the bar for everything else. Toast for dinner counts.' },
      { alias: 'two_kids_one_pump', text: 'No advice, just company. We were up at three as well. 💙' },
      { alias: 'wellness_deals', text: 'Stop whining and eat better.', reportReasons: ['harassment'] },
      { alias: 'steady_heron', text: 'My nurse went through my alerts with me. It helped a lot.' },
      { alias: 'nightowl', text: 'Thank you. I messaged my team, and I am off for a nap.' },
    ],
  },
  {
    alias: 'wellness_deals',
    ageHours: 4,
    topic: null,
    text: 'Throw away your medication! My cinnamon blend reverses diabetes in 14 days. Message me to order.',
    reportReasons: ['harmful_advice', 'harmful_advice', 'spam'],
    replies: [],
  },
  {
    alias: 'chai_and_walks',
    ageHours: 7,
    topic: 'win',
    text: 'A walk after dinner every day for a month. My daughter comes along now, and it has become the best part of the day.',
    replies: [{ alias: 'maple_runner', text: 'A whole month! That is how it started for me.' }],
  },
  {
    alias: 'garden_gran',
    ageHours: 26,
    topic: 'question',
    text: 'Any breakfast ideas that are not eggs?',
    replies: [
      { alias: 'dietitian_tom', text: 'Plain Greek yogurt with berries and walnuts is a popular one.' },
      { alias: 'chai_and_walks', text: 'Besan chilla! Chickpea pancakes, ready in ten minutes.' },
      { alias: 'nightowl', text: 'Leftovers. Nobody said it has to be breakfast food.' },
      { alias: 'garden_gran', text: 'The hens will be offended, but pancakes it is.' },
    ],
  },
  {
    alias: 'fresh_start',
    ageHours: 33,
    topic: 'need_support',
    text: 'Diagnosed two weeks ago, at 41. I cried in the cereal aisle today because reading every label took so long.\n\nDoes it get easier?',
    replies: [
      { alias: 'garden_gran', text: 'It does, love. Thirty years in, I can shop with my eyes shut.' },
      { alias: 'harbor_light', text: 'Most of us have cried in that aisle. We are glad you found us.' },
    ],
  },
  {
    alias: 'sol_y_sombra',
    ageHours: 52,
    topic: 'win',
    text: 'Hoy me puse la insulina en un restaurante sin esconderme en el baño. Nadie me miró. ¡Qué alivio!',
    replies: [{ alias: 'two_kids_one_pump', text: '¡Qué bien! Ese primer día cuesta mucho.' }],
  },
  {
    alias: 'steady_heron',
    ageHours: 75,
    topic: 'question',
    text: 'First long flight with a sensor next month. What do you wish you had packed?',
    replies: [
      { alias: 'maple_runner', text: 'Twice the supplies, and all of it in your carry-on.' },
      { alias: 'nightowl', text: 'A letter from your clinic makes security much quicker.' },
    ],
  },
  {
    alias: 'two_kids_one_pump',
    ageHours: 100,
    topic: null,
    text: 'Our local parents’ group has a picnic in the park on the first Sunday of the month. It is free, and nobody minds the beeping.',
    reportReasons: ['spam'],
    replies: [],
  },
  {
    alias: 'harbor_light',
    ageHours: 150,
    topic: null,
    text: 'Welcome to everyone who joined this week. Share what works for you, leave doses to your care team, and remember that a number is never a grade.',
    replies: [],
  },
];
