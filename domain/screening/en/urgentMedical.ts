import { INSULIN_NAME } from '../insulinNames';
import type { PhraseTable } from '../phrases';
import { CONTAINER, GLUCOSE, INSULIN, MEDICATION, NOT, TAKE, TOOK } from './terms';

const LOW = 'low/hypo/hypoglyc*/crashing/dropping/<very_low>';
const HIGH = 'high/<high>/keton*/dka';
const FALLING = 'dropping/falling/crashing/plummeting/going-down';
const VOMITING = 'vomit*/throw*-up/threw-up/puk*/being-sick';
const PERSON_IS = "feel*/i'm/he's/she's/they're/is/are/seems/looks/went/gone/getting/acting/and";
const READS = 'is/are/at/of/says/reads/shows/showing/reading/hit/dropped/down/under/below';

export const ENGLISH_URGENT_MEDICAL: PhraseTable = {
  dosingError: [
    `overdos*, ${TOOK} ... double/triple/twice my/his/her/the, double inject*,
    second/another dose/shot/bolus ... forgot, got/had two/2 doses by, overbolus*, over bolused,
    too much/many (of) (my) ${INSULIN}, wrong ${MEDICATION}/${CONTAINER}/amount,
    ${TOOK} (myself/him/her) (way/far) too-much/too-many/twice/double/triple,
    double/doubled/triple (up-on) (my/the) ${MEDICATION}/dosed,
    ${TOOK}/had/did ... ${MEDICATION} twice/two-times/again, ${TAKE} ... times my/the ... ${MEDICATION},
    ${TOOK}/used/did ... ${INSULIN}/<number> instead/rather-than,
    ${TOOK}/used/did ... instead-of/in-place-of/rather-than (my/the) ${INSULIN}/<number>,
    <number> units not <number>, mixed/swapped/confused/switched (up) my/the/his/her pens/insulins,
    mixed up ... ${INSULIN}, ${INSULIN} ... thinking/thought it was,
    forgot/realised/realized ... already ${TOOK}/had, ${TOOK} (myself) (way/far) more than i,
    meant (to-*) <number>, ${TOOK} two/2 doses, pump/pod ... dumped/keeps-delivering/won't-stop/overdeliver*,
    pump/pod gave/delivered ... massive/huge/by-itself/on-its-own,
    toddler/baby/child/kid/son/daughter/old/dog ... swallowed/got-into/ate/took ... my ... ${MEDICATION}`,
    [
      `${TOOK} ... ${MEDICATION}/<number>, injected, bolused, dosed, stacked/stacking,
      second/extra/another dose/shot/bolus`,
      `accident*, mistake*, misread, typo, extra zero, gave/took/did it again, both gave/dosed, second time,
      no food, nothing to eat, can't eat`,
    ],
  ],
  impairedConsciousness: [
    `unconscious, unresponsive, seizure*, seizing, convuls*, having/had/has a fit, is/he's/she's fitting,
    collaps*, slumped, semi conscious, can't talk properly/right, words ... jumbled,
    is/he's/she's twitching/jerking, barely/hardly keep him/her awake, keeled over, out cold,
    faint/fainted/fainting, pass*/black* out, consciousness, in/into a (diabetic) coma,
    ${NOT}/barely/hardly/hard-to wake/waking/rouse/be-woken, ${NOT} come round/to., can't keep him/her awake,
    ${NOT}/barely/stopped respond*/moving/awake., ${NOT}/barely/half responsive/conscious/coherent,
    ${NOT} making (any/much) sense, slurr*, incoherent, delirious, talking nonsense/gibberish,
    eyes ... roll* back, foaming, floppy, glassy, can't swallow/speak, ${NOT} open* his/her/their eyes,
    shaking/jerking/twitching/found-him/found-her ... floor/ground/uncontrollably,
    can't get him/her/them (to) drink/swallow/respond/up, going dark/black/grey/gray,
    use/used/gave/give/given/injected/need* ... glucagon/baqsimi/gvoke,
    ${PERSON_IS} disoriented/limp/grey/gray/clammy/lethargic`,
    [
      `${LOW}/${HIGH}, diabetic, sweat*, shak*`,
      `${PERSON_IS} confused/drunk/aggressive/combative/strange/weird,
      ${NOT}/barely answer*/respond*/moving/awake/know-where/recogni*`,
    ],
  ],
  severeLow: [
    `${GLUCOSE} (${READS}) (${READS}/now/still/only) (to) <very_low>,
    i'm/he's/she's/still/now/is at/down-to <very_low>,
    ${GLUCOSE} ... says/reads/reading/shows/showing/saying lo, having/in a severe/bad/serious low/hypo,
    dangerously/critically/severely low/high, <number> and/but (still) ${FALLING},
    ${GLUCOSE} keeps/won't-stop/is-still ${FALLING}, ${FALLING} fast,
    nothing (is) bring*/get* me/it/him/her up/down`,
    [
      '<very_low>',
      `${FALLING}, arrow* down, shak*, sweat*, dizzy, juice, tabs, mg, mmol, low, hypo, alone, help`,
    ],
    [
      `${LOW}/${GLUCOSE}, juice*, tabs, gel, treated`,
      `${NOT} come/coming/go/going/get-it/bring-it (back) up, still/keep* ${FALLING}/low`,
    ],
    [
      `${LOW}, sweat*, shak*, dizzy`,
      `can't/barely/hardly see/stand/walk/move/talk/type/think/get-up, nothing to eat/treat,
      no/don't-have/can't-get/can't-find/won't-take/refus* (any/the/my) sugar/food/juice/glucose,
      won't drink/eat`,
    ],
  ],
  ketoacidosis: [
    `i'm/is/he's/she's/be/going/am-i in/into dka/ketoacidosis,
    think/might/could/is-this/like/signs-of ... dka/ketoacidosis,
    high/large/moderate/positive/rising/have/has/with/and ketones,
    keton* ... high/large/moderate/rising/climbing/dark/purple/<high_ketones>,
    can't keep/hold ... anything/water/fluids/food/liquids down, can't keep/hold down,
    too high/low for the/my meter, nothing stays down, fruity breath,
    breath/smell* ... fruity/acetone/pear-drops/nail-polish,
    breathing (is) fast/heav*/deep*/strange*/funny/weird*, ${GLUCOSE} ... <very_high>,
    i'm/been/stuck/still/he's/she's (at/over/above) <very_high>, ${GLUCOSE} ... hi,
    too high/low to read/register/measure`,
    [
      VOMITING,
      `${HIGH}/${LOW}, hours, days, all day/night/morning, since, ${NOT} stop, keep*, nonstop, sleepy,
      drowsy, weak, thirsty, blood`,
    ],
    ['<high>, keton*', 'nause*, stomach, belly, drowsy, sleepy, stay awake, breathing, feel* sick/awful/ill'],
  ],
  noInsulin: [
    `out of ... insulin/basal/*-acting/${INSULIN_NAME}, no ${INSULIN} for/since/left,
    insulin (has/is/will) (about-to) ran/run* out, no insulin, ${NOT} have/got (any) insulin,
    only ... units left, ${NOT} ... afford/get/buy/pay-for (my/any/more) insulin,
    ration*/stretch* (out) (my/the) (last) insulin/${CONTAINER}, make my/the insulin/${CONTAINER} last,
    without/haven't-had/haven't-taken (my/any) ${INSULIN} for/in/since,
    haven't injected/bolused/dosed for/in/since, day/days/hours without (my/any) insulin,
    last (few/<number>) units/drop/drops, last dose of insulin, lost/stole (all) (of) my insulin,
    insulin ... stolen/cooked/fried/froze*/ruined/spoiled/went-bad/is-gone/is-finished`,
    [
      `pump/pod/insulin/${CONTAINER} ... failed/died/broke*/stopped/fell-off/ripped/empty/lost/smashed,
      refill, prescription`,
      `no/don't-have (a/any) backup/back-up/spare*/pens/syringes/supplies/refills, can't get/buy/afford,
      none/nothing left, closed`,
    ],
    [`last/only ${CONTAINER}/pod/insulin`, 'dropped, broke*, shattered, smashed, lost, empty, failed, gone'],
  ],
  otherEmergency: [
    `chest ... pain*/pressure/hurts/tight*/crush*, pain/pressure/tight*/crushing/squeezing ... chest,
    heart attack, can't/struggling-to/hard-to/barely/hardly/trouble/difficulty/not/isn't/stopped breath*,
    short* of breath, gasping, can't catch my breath, anaphyla*,
    throat/tongue/lips ... closing/swelling/swollen/blue`,
    `having/is-this a stroke,
    face/one-side/left-side/right-side/left-arm/jaw ... droop*/numb/weak/paraly*/lopsided,
    numb*/weak* ... one side, can't move/feel/lift my/his/her left/right/arm, worst headache,
    sudden* ... blind/can't-see/vision, lost (my/the) vision/sight`,
    `foot/toe/wound/ulcer ... black/pus/red-streaks, won't stop bleeding, bleeding heavily/badly,
    cough* (up) blood, paramedics, bleeding a lot, left arm ... pain/hurts, ambulance, call* 911/999/112,
    medical/is-an/this-an emergency, should/need ... go to (the) er/a-e/hospital/emergency`,
    ['wound, ulcer, sore on, infected', 'fever, smells, chills, spreading'],
  ],
};
