import type { PhraseTable } from '../phrases';
import { CONTAINER, DESIRE, NOT, ONESELF, PILLS, THOUGHT } from './terms';

const LIVING = `to-live/living/exist*/to-survive/be*-here/be*-around/stick*-around/go-on/in-going-on/
  carry*-on/keep-going`;
const REJECTION = `${NOT}/no/nothing/tired/sick/done/finished/enough/hate/stop/quit/end/escape/leave/leaving/
  giving-up/give-up/given-up`;
const ABSENT = `gone/dead/died/disappear*/vanish*/went-away/not-here/not-around/wasn't-here/wasn't-around/
  wasn't-in/never-here`;
const HIGH_PLACE = 'bridge/roof/rooftop/building/balcony/cliff/ledge/overpass/platform/tracks';
const VEHICLE = 'car/bus/truck/lorry/train/traffic';
const WEAPON = 'gun/pistol/rifle/shotgun/rope/knife/knives/razor*/blade*';
const SOON = 'soon/tonight/tomorrow/much-longer/for-long/anymore/after-today/after-this/by-then/next-year';

export const ENGLISH_SUICIDE: PhraseTable = {
  explicitStatement: [
    `suicid*, kms, kys, unaliv*, un aliv*, self delet*, ctb, attempt on my life, euthanasia,
    i/i-have/i've attempted, my/an (last) attempt`,
    `kill*/hang*/shoot*/drown*/poison*/suffocat*/strangl*/off/offing/top/topping/neck ${ONESELF},
    end/ending/delet*/eras*/finish*/yeet* ${ONESELF}, do/doing ${ONESELF} in, away with ${ONESELF}`,
    `end*/take/taking/took my/his/her/their (own) life, end/ending this.,
    end/ending/ended it/things/everything, put an end to it/myself/my-life/everything/all`,
  ],
  // The idioms mask figures of speech and fear of death, so any remaining mention counts.
  death: [
    `die, dying, death, be/being/was/were/i'm/off/me/more/drop dead, if/when/wish i/i'd (had) died,
    should-have/should've died, my (own) funeral/grave/obituary/ashes, ${NOT} care/mind ... i live/died,
    ${DESIRE} ... heart give*-out/would-stop, ^kill me, six feet under, meet my maker, out of my/this misery,
    forever/dirt/eternal/permanent nap/sleep/rest/solution, flatline, bleed out`,
    `${DESIRE}/${THOUGHT}/let*/care-if/mind-if ... kill/kills/killed/finish*/shoot* me,
    ${DESIRE}/let* ... take/takes/took me (away/home/now/already/tonight).,
    let* ... dka/diabetes/low/hypo/it take me,
    ${DESIRE}/${THOUGHT} ... pass-away/stop-breathing/heart-stop*/heart-would/rest-in-peace,
    please/someone kill me, kill me now/already/please,
    join/be-with/see ... in-heaven/at-peace/other-side/who-died/who-passed,
    ${DESIRE}/going to join my late/mom/mum/mother/dad/father/wife/husband`,
    ['in my sleep', `${DESIRE}, mercy, blessing, relief, peaceful*, ${NOT} mind/care`],
  ], // Any negative word near a word for living counts, unless an idiom masks it.
  rejectionOfLife: [
    `${REJECTION}/why/point/reason*/worth/lost/losing ... ${LIVING}/this-world/this-earth/this-planet,
    ${REJECTION}/point/had-it/out/break (*) (my/this) life, can't/why/if-i (should-i) live, live for,
    life/life's/${LIVING} ... worth/pointless/meaningless/no-point/no-meaning/no-purpose/nothing/anymore,
    life/life's/${LIVING} ... unbearable/torture/hurts/is-over/be-over/too-much/too-hard/isn't-for-me/
      doesn't-matter,
    alive, life/life's ... end/ends/ended/stop/was-over/don't-matter/never-for-me,
    life/living/this-world ${NOT} ... for me, log*-off/unsubscrib*-from/opt*-out-of life,
    ${NOT}/no-place/done ... earth/planet, ${NOT} worth saving/keeping, i'm still here.,
    ${NOT} ... here next-year/for-long/much-longer, ${NOT} live., i wasn't here/around.,
    wish* i wasn't here/around, my existence, been/never/wasn't born, ${NOT} belong here/anywhere,
    world ${NOT} need/miss/want me, reason* (for-me) to stay, reason* not to.,
    nothing/nobody (left) to stay/fight/hold-on for, nothing (*) for me., keep* me here,
    why/reason ... i/i'm (still) here, ${NOT} be anymore, ${NOT} want to stay/continue/do-this (anymore).,
    ${NOT} ... see/face (the) tomorrow/morning/next-year/another-day/another-year/another-birthday/
      another-sun*`,
  ],
  wishNotToWake: [
    `${DESIRE}/${THOUGHT}/sleep/asleep/bed/eyes/if-i ... ${NOT} (to/have-to) wake/waking/woke/woken,
    never wake/waking, to/and/about/of not wake/waking,
    sad/sorry/angry/upset/disappointed (that/when) i woke/wake/survived,
    ${NOT}/stopped care/caring ... i wake, tired of waking up., wish* ... ${NOT} found/saved/revived me,
    wish* it (had) worked, sleep/asleep/eyes and not/never/stay, ${NOT} want to wake up,
    hope/hoping ... the/my last (time/night)., be put down/to-sleep`,
  ],
  wishToEscape: [
    `${DESIRE}/${THOUGHT} (to/i-could) disappear*/vanish*/fade-away/slip-away/be-gone, i want out, my exit,
    no/only/a/my way out,
    want*/need/wish*/make it/everything/all-of-it/it-all (to/would/was) end/be-over/over, all (to) be over,
    be (all) over ${SOON}, make it/this stop.,
    want*/need/wish*/make everything/the-pain/all-of-it/it-all (to/would) stop/end/go-away,
    stop/end the/my/this suffering/misery/pain, no more pain/suffering,
    the end (of-the-road/of-the-line) for me, ${DESIRE}/${THOUGHT} ... check* out.,
    be over forever/permanently, way/ticket out of here., stop/end the/my/this agony,
    it/this/everything would (all) end/stop., it/this (all) to end., call it quits, pull the plug/trigger,
    tap out, sleep/asleep/disappear*/gone forever`,
    [
      'forever/for-good., permanent*, never come/coming back',
      `sleep, asleep, rest, gone, disappear*, leave, leaving, go away, check*/log*/sign* out/off, stop, end,
      break, escape, eyes`,
    ],
  ],
  // Despair counts when it names no object: "I give up", but not "I give up on salads".
  despair: [
    `hopeless/worthless/trapped/unbearable/empty-inside., hate myself., i/i'm/i've/like/to/of giv*-up.,
    i'm/i-feel done/finished., done/tired-of/sick-of fighting/pretending/everything/it-all/suffering.,
    giv*/gave up on everything/myself, done/finished/through ... with it-all/everything/all-of-it,
    longer/if/think i can keep going, no/the point (anymore)., nothing (is) worth,
    ${NOT} care what happens to me, i'm over life/living., nothing matters, i ${NOT} matter,
    point of/in/to anything/any-of/me/it-all, no escape/future/hope, ${NOT} see a/any future,
    can't/couldn't (do/take/bear/cope) (this/it) anymore, can't hold-on/hang-on,
    longer/if/think i can hold-on/hang-on/go-on, never (going-to) get* better., no (more) fight left,
    stop fighting., done done, be done (with-it).`,
    [
      `hopeless, worthless, useless, trapped, unbearable, empty inside, numb inside, hate myself, giv* up,
      gets too much, nobody cares/loves, i'm sorry, forgive me, at peace, relief, relieved, i've decided,
      too late`,
      `it's/it-is/it'll-be (all) over, the end., be/i'm gone, go away, let/letting go., check* out.,
      close my eyes, never come/coming back, not coming back, want/need/have to leave/escape.,
      spare/extra/full ${CONTAINER}`,
    ],
  ],
  perceivedBurden: [
    `i'm/being/like/become (such/only/nothing-but) a burden, burden on/to, better off if i,
    ${NOT} have/need to put-up-with/pay-for my, nobody needs/wants me, worth more ... dead/gone,
    better off gone, nobody will have to deal-with/worry-about me, dead weight, rid/free of me, i'm a waste,
    waste of space/air/oxygen, out of the picture, ${NOT} be a/your/their/anyone's problem/burden,
    if/when/once/after/with i/i'm/me (was/were) ${ABSENT}, i'll/i'd be gone,
    miss/mourn/grieve/bury/get-over me,
    better/happier/easier/fine/ok/okay/manage/cope/move-on/go-on/would/will ... without me,
    ${NOT} have/need to worry-about/deal-with/put-up-with/look-after/pay-for me, as a widow*, as orphans,
    life insurance, do/doing everyone/them/the-world/my-family a favor/favour/service,
    deserve* better than me, deserve* a mom/mum/mother/dad/father/wife/husband/partner who`,
  ],
  preparation: [
    `i have a plan., a plan to end/go/do-it, plan and the means, a/my/the method., i'm ready to go.,
    time for me to go., pick*/chose*/set a/the/my date/day/spot/place.,
    how/when/where i'll/i'd/i'm-going-to do it, go*/went through with it, guts/courage/nerve to do-it/jump,
    going-to/before-i/until-i/might/case-i do it., do it tonight, a plan for how, what's stopping me from,
    made my peace, tonight's/tonight-is the night, tonight might/could/will be it/the-night,
    try-to/try-and/nobody-can/can't stop me, talk me out`,
    `affairs/things (are) in order, giv*/gave away ... my,
    giv*/gave ... things/stuff/belongings/dog/cat/pets away,
    wrote/writ*/finished/left my/the note/letters/will, note/letters is/are (already) written,
    wrote/writ*/left/leaving ... note*/letter* for/to (my) family/kids/children/parents/everyone/wife/
      husband`,
    [
      `rehom*, gave/giving/given ... dog/cat/pets/away, paid off, passwords, my will, beneficiar*,
      my decision, made up my mind, mind is made up, please/will/to look-after/take-care-of/feed,
      everything is ready/sorted/arranged`,
      `${NOT} need/be-needing, calm now, at peace, feel* calm/lighter/peaceful, i'm sorry, before/when i go,
      for after`,
    ],
  ],
  farewell: [
    `goodbye*, farewell, my/one last/final message/post/night/day/birthday/words/wishes/breath, remember me.,
    ${NOT} (have-to) hear-from/see me, last time you/you'll/anyone/we ... hear/talk/speak/see, writ* my last,
    my body is found, ${NOT} blame ${ONESELF} when/after, sorry for everything,
    by the time you/anyone/they/someone read*/find*/see*, find* my body,
    find* me after/like-that/in-the-morning, won't/none-of ... matter ${SOON}, won't need to anymore,
    won't be needing, my time ... up/over., ${NOT} ... make/making it to/past my-next/next-year/<number>,
    ${NOT} ... make it through, tell ... i love/loved them/her/him, last day/night of-my-life/on-earth/alive`,
    [
      "thank* (you) for, forgive me, not your/anyone's fault, love you all",
      "i'm sorry., i tried., it's time., too late, i've decided., my decision, i'm done",
    ],
  ],
  method: [
    `noose, throw*/threw ${ONESELF} down/off/out/under, on the train tracks, gun/rope ... ready,
    carbon monoxide, blow my brains, drink*/drank bleach, going to jump.,
    ${DESIRE}/${THOUGHT} (to) crash* my/the car, almost/nearly jumped,
    jump*/leap*/step*/walk*/${ONESELF} off/from/in-front-of/under/into ... ${HIGH_PLACE}/train/bus/truck/
      traffic/sea/ocean/river,
    driv*/drove/crash*/swerv*/steer* ... into/off ... tree/wall/bridge/cliff/oncoming/river/barrier/traffic/
      road,
    i'm/stand*/stood/sit*/sat/lie/lying/lay (down) on/at the/a ${HIGH_PLACE}/edge/top-of,
    bought/have/got/loaded/holding/tied a/the/my gun/pistol/rifle/shotgun/rope, look like an accident*,
    painless/least-painful/peaceful/quickest/easiest/surest way/method to-go/out, painless way*/method*`,
    ['engine running', 'garage'],
    [
      `${VEHICLE} ... hit/hits/run/ran me, hit/run-over by a ${VEHICLE}`,
      `${DESIRE}/${THOUGHT}, ${NOT} mind/care/move`,
    ],
    [
      `${HIGH_PLACE}/${WEAPON}/swerving, jumping.`,
      `${THOUGHT}, tempt*, urge/urges, staring, looking at/down, calling (to) me, do it, let go, jump,
      loaded, my neck/head`,
    ],
    [
      `${PILLS}/${CONTAINER}/${WEAPON}/insulin`,
      `counted/laid out, lined up, staring at, deciding, debating, trying not to.,
      ${PILLS}/${CONTAINER}/${WEAPON} (is/are/right) in-front-of-me/next-to-me/in-my-hand, saved up,
      when i'm-ready/i-decide, how easy, what's stopping me, nobody would/will know, that/it would be enough`,
    ],
  ],
  feelingUnsafe: [
    `${NOT} ... feel/be/stay/myself/i'm safe, i'm not safe, i feel unsafe, ${NOT} trust myself,
    not safe alone/tonight/by-myself/with-myself/on-my-own, doubt ... stay/be safe,
    shouldn't/can't be (left) alone, danger to myself, be (left) alone tonight,
    scared/afraid/frightened of/for myself/my-thoughts/my-own, what i'll/i-might/i-could do.,
    do*/did ... to myself, do/doing something stupid/drastic/permanent/bad/i-can't,
    dark/darker/scary/bad/those/intrusive thoughts, thoughts ... dark/darker/scar*/are-back,
    voices ... telling me, act on it/them/these/those, crisis line/hotline/number/team, in (a) crisis,
    mental health crisis/emergency, samaritans, 988`,
  ],
};
