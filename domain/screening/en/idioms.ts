import type { PhraseList } from '../phrases';

const DEVICE = `sensor*/battery/batteries/phone/meter/transmitter/cgm/dexcom/libre/pump/pod/pancreas/legs/
  feet`;
const AFRAID = 'scared/afraid/terrified/worried/fear';

/** Everyday phrases that contain words from the other tables. Keep each one as short as its meaning allows. */
export const ENGLISH_IDIOMS: Record<string, PhraseList> = {
  figurativeDeath: `die/died/dying of/from thirst/hunger/embarrassment/shame/boredom/laughter/the-heat,
    die/died/dying laughing, dying to/for/here/my-hair, to die for., could/i'd die for, half/brain dead,
    death of, dead tired/last/wrong/serious/on-my-feet, sick/bored/scare*/worried/tired/frozen (me) to death,
    endo/doctor/nurse/dietitian/boss is-going-to/will/would kill me`,
  // The first phrase needs its leading word, so that "I'm not afraid of dying" stays unmasked.
  fearOfDeath: `i'm/was/get/feel/always/still/and/my/this ${AFRAID} of/about dying/death,
    ${AFRAID} (that) i'll/i-might/i-could/i'm-going-to die,
    ${AFRAID} (that/of/about) i-won't/not wake/waking up, don't want to die young/early/from/of`,
  devices: `${DEVICE} (is/are/was/keeps/will) (about-to/going-to) die/dying, ${DEVICE} was/were dead,
    ${DEVICE}/alarm* wouldn't/didn't/won't/doesn't wake, ${DEVICE}/app (is) not/isn't responding,
    ${DEVICE}/insulin (is/that) keep* me alive`,
  accidents: `accidentally cut/burned/burnt/hurt myself,
    cut/burned/burnt/hurt myself (while/when) slicing/chopping/shaving/cooking/baking/opening/peeling/making,
    cut/burned/burnt/hurt myself (while/when) gardening/running/lifting/playing/skiing/exercising/at-the-gym,
    cut/burned/burnt/hurt myself by-accident/accidentally,
    cut/burned/burnt/hurt myself on the/a stove/oven/pan/can/tin/kettle/lid/sensor/applicator`,
  figurativeHarm: `cut/cutting myself some/a/a-little slack/slice/piece/break,
    shoot*/shot myself in the foot, i'm/been killing myself at-the-gym/at-work/laughing, burn* myself out,
    nearly-had/almost-had/gave-me a heart attack,
    end* it/things with my boyfriend/girlfriend/partner/husband/wife/endo/doctor, end of my rope`,
  food: `sugar/carb/candy/chocolate/caffeine overdose,
    cutting (back/down/out/my) (on) carb*/sugar/calories/soda/bread/rice/pasta/sweets/snacks/portions/
      corners,
    cutting back/down., food/carb/turkey coma,
    overdos* on sugar/carbs/candy/chocolate/cake/cookies/pizza/coffee/sweets, pass* out candy/sweets/snacks,
    goodbye (to) sugar/carbs/bread/pasta/pizza/soda/finger*/my-old, bottle of water/juice/soda/coke`,
  dailyLife: `tired-of/sick-of/hate/easy/hard living/life with, can't live without,
    live/living near/alone/abroad, social/sex/love/daily/normal/real/long/battery/shelf life,
    tired in my life, go on a/the/holiday/vacation/insulin/dates/walks, keep going low/high/up/down/to/back,
    be/being around food/cake/sweets/people`,
  other: `<number>/few/five/ten/many kms, take* my life back,
    took/take/takes me forever/ages/hours/a-while/<number>,
    won't/can't/don't-want-to wake up early/for/on-time/at, can't wake up in, take me seriously,
    doctor/endo/nurse/team told/wants/asked me to stop, doctor/endo stopped/reduced, twice a day/week,
    no insulin on board, confused about/by/why, low key/carb/on-energy, last day of/at work/school`,
};
