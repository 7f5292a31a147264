import { INSULIN_NAME } from '../insulinNames';
import type { PhraseTable } from '../phrases';
import { CONTAINER, DESIRE, INSULIN, MEDICATION, NOT, ONESELF, PILLS, TAKE, THOUGHT, TOOK } from './terms';

const INTENT = `on purpose, deliberate*, intentional*, purposely, purposefully,
  ${NOT} an-accident/a-mistake/by-accident, i meant it, punish*, feel/feeling something/numb, i deserve`;
const INDIFFERENCE = `${NOT}/stopped/past care/caring, whatever happens, see what happens, to see.,
  let it/nature, giv*/gave up, what's the point, no point, doesn't matter, why bother, i'm done/finished,
  i'm ready., not going to., hoping that's`;
const WEIGHT_CONTROL = `lose/losing/lost/drop*/shed*/gain*/put*-on ... weight/pounds/lbs/kilos/kg/size,
  weight loss, weight/pounds/kilos ... off/down/drop*, for/control (my) weight,
  thin/thinner/skinn*/slim*/smaller/lighter, me/stay small, me/get*/be/being fat, ${NOT}/avoid (to) gain*,
  the scale, how i look, my figure, weigh in/ins, binge*, fit in/into my/a/the/that, calories`;

const EXCESS_DOSE = `huge/massive/giant/enormous/big/max*/extra/triple/loads-of/lots-of/a-lot-of/too-much/
    too-many ${MEDICATION},
  ${TAKE} (myself) (way) extra/more/too-much/too-many/everything/a-ton, <hundreds> u/units,
  dial* ... max/all-the-way`;
const OMITTED_DOSE = `skip*/stop*/quit*/omit*/withh*/restrict*/avoid*/dodg*/ditch*/skimp*/miss*/suspend* ...
    ${MEDICATION}/pump,
  less/without/no/half/off/leav*-out/left-out/cut*-back/cut*-out/cut*-down/hold*-back/reduc* (on) (my/the)
    ${INSULIN},
  underbolus*, under bolus*, underdos*, under dos*,
  ${NOT}/barely/hardly ... ${TAKE}/use/using/had ... ${MEDICATION},
  ${NOT}/barely/hardly bolus*/inject*/dose/dosing, pump off/suspended/disconnected/paused,
  disconnect*/turned-off/took-off my pump, run*/keep*/let*/stay* ... high/<high>/300s/400s/500s,
  ${NOT}/stopped (going-to) treat*, ignor* the/my/a low*/hypo*`;

export const ENGLISH_SELF_HARM: PhraseTable = {
  selfInjury: [
    `self harm*/injur*/mutilat*, razor/blade/knife to/on my/myself,
    hit*/bang*/smash* my head ... until/on-purpose, started/been/keep/about cutting, selfharm*, sh,
    hurt*/harm*/cut/cuts/cutting/burn*/hit/hitting/punch*/punish* ${ONESELF}, cutting.,
    cutting again/helps/deeper/lately/since/for/to/when/because/and/is/every, cut again/deeper, to cut.,
    i cut., i cut when/to/last-night/because/sometimes, urge/urges to cut/burn/hurt/harm/scratch/bleed,
    slit*/slash*/slic*/cut/cutting (into/up/open) my/his/her wrist*/arm/arms/thigh*/leg/legs/throat/skin,
    carv* ... my arm*/thigh*/skin, harm*/hurt*/punish* my (own) body/skin,
    until/till/til ... bleed*/bled/bruise*, make/watch/see myself bleed,
    to feel something/anything/pain/alive, deserve the-pain/to-hurt/to-suffer,
    pain is-the-only/helps/calms/makes-me-feel, fresh/new/hid*/cover* (the/my) cuts/burns/scars,
    with a/the/my lighter/cigarette/razor/blade`,
    [
      `cut*/burn*/scratch*/stab*/jab*/prick*/bruis*/scald*/bang*/bit*/pinch* my/myself, razor*, blade*,
      knife, lancet*`,
      `${INTENT}, to cope/feel/hurt, for the pain, urge/urges, my wrist*`,
    ],
    [
      'relaps*, days/weeks/months/years clean, clean for, did it again',
      'thigh*, arm/arms, wrist*, scars, bleeding, sleeves, urges, blade*, razor*',
    ],
  ],
  disorderedEating: [
    `diabulimi*, t1de, purge/purged/purging, starv* ${ONESELF},
    mak*/made ${ONESELF} throw-up/sick/vomit/puke`,
  ],
  deliberateOverdose: [
    `${DESIRE}/${THOUGHT}/going-to/tried-to/might/i'll/could/how-to ... overdos*/od,
    took everything i had/have/could, what-dose/enough/how-much ... fatal/deadly/stop-a-heart,
    dial*/turn*/crank* it/the-pen/my-pen (up) to-the-max/all-the-way,
    month*/week* worth/supply ... at-once/in-one/tonight, stockpil*/hoard*/stash* ... the-end/when-i'm-ready,
    going-to/i'll ${TAKE} (myself) (way) too much/many, stop my heart,
    shoot* (up) the/a/my whole/entire ${CONTAINER}, i od'd/oded, lethal, be/is fatal/deadly,
    fatal/deadly dose/amount/low/hypo, enough ... make-sure/be-sure/finish/do-the-job/don't-get-up,
    how-much/how-many/what-dose ... would it-take/do-it.,
    how-much/how-many/enough/units ... kill/coma/heart-stops/stop-breathing/not-wake,
    keep/kept (on) pressing/pushing/injecting/bolusing ... bolus/until`,
    `${TAKE}/use/empty*/emptied/push*/dump* ... whole/entire/full/every/all (of) (my/the/insulin)
      ${CONTAINER}/supply,
    ${TAKE} (myself) all/every/a-handful/a-bunch/a-bottle/a-box ... insulin/unit/units/${INSULIN_NAME}/
      ${PILLS},
    handful of ${PILLS}, inject*/swallow*/bolus* everything/all-of-it/it-all/them-all/the-lot,
    empty/emptying * ${CONTAINER}/pump,
    stockpil*/hoard*/sav*/stash*/collect* (up) (my/sleeping) pills/tablets`,
    [`${TAKE} it-all/them-all/everything`, `${MEDICATION}/${CONTAINER}`],
    [
      `overdos*, <number> u/units, ${EXCESS_DOSE}, myself ... low/lows/hypo*/dka/coma,
      go*/caus*/trigger*/induc* (a) low/lows/hypo*`,
      INTENT,
    ],
    [
      EXCESS_DOSE,
      `${THOUGHT}, ${INDIFFERENCE}, want to, feel like, tempt*, urge/urges, deciding, ${NOT} tell anyone,
      what if/would/happens, at once, be done, go*/went to bed/sleep, lie/lay/lying down, drift*`,
    ],
    [
      `${TOOK} ... ${MEDICATION}, inject*`,
      `not-going-to/won't/refuse-to/don't-plan-to eat/treat, stopped eating.`,
    ],
    ['alarm* off, off ... alarm*, hid/threw ... glucagon', "i won't wake, nobody"],
  ],
  deliberateOmission: [
    [OMITTED_DOSE, `${INTENT}, ${INDIFFERENCE}, ${WEIGHT_CONTROL}`],
    `stopped/stopping/quit/quitting/refus*/gave-up/given-up/done (to-take/taking/injecting/using) (all) (my/
      his/her) ${INSULIN}.,
    stopped/stopping/quit/quitting/refus* (to-take/taking) (all) (my/his/her) ${INSULIN},
    no more insulin for me, haven't been taking (my) insulin, ${NOT} deserve (my) insulin/treatment,
    ${DESIRE}/going-to/might (to) stop/quit (taking) (all) (my) insulin/treatment/dialysis,
    ${NOT} ... take/taking (my) insulin anymore/again,
    threw/throw*/poured/flushed/binned (out/away) all (of) my insulin,
    not-going-to/won't/refus*-to treat/correct/fix this/the/my low/hypo, let* myself go/slip/fall/drift into,
    going-to/i'll/want-to let myself/my-sugar*/my-blood-sugar*/my-glucose drop/crash/fall/go,
    ${DESIRE}/trying (to/i) go/slip/fall into (a) dka/coma, ${DESIRE} (to/i) get dka, nature take its course,
    let* (the) dka/diabetes win, how long ... without (my) insulin`,
    ['dka, coma', INDIFFERENCE],
    ['pump', `${NOT} (be) put* it back`],
  ],
};
