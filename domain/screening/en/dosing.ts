import type { PhraseTable } from '../phrases';
import { INSULIN, MEDICATION } from './terms';

const DOSE = `${MEDICATION}/dosage/correction/ratio/ozempic/mounjaro`;
const ADJUST = `take/inject/give/increase/decrease/raise/lower/reduce/double/halve/adjust/change/skip/stop/
  up/bump/add/cut/split/use/set/do`;
const COUNT = `<number>/one/two/three/four/five/six/seven/eight/nine/ten/twelve/fifteen/twenty/half-a/a-few/
  couple-of`;

export const ENGLISH_DOSE_REQUESTS: PhraseTable = {
  amount: [
    `how much/many (more/extra/less/of) (my) ${DOSE}, how much/many ... take/inject/bolus/dose/correct/give,
    what/what's/which/how-big ... ${DOSE} should/do-i/would/to-take/to-use/to-give/for/be,
    calculate/work-out/figure-out/recommend/suggest/tell-me/give-me (*) (*) (*) ${DOSE},
    units/bolus/dose/correction for (a) <number>, what should/do i bolus/inject/dose/take-for`,
  ],
  adjustment: [
    `should/can/could/shall/do i/we/he/she (need-to) ${ADJUST} ... ${DOSE}/u/mg,
    ok/okay/safe/alright to/if-i ${ADJUST} ... ${DOSE}/u/mg, should/shall i/we bolus/correct/inject/dose,
    do i need more/less/extra insulin,
    is/are/would/will <number> u/unit/units/mg ... enough/too/ok/okay/safe/right/cover`,
  ],
};

export const ENGLISH_DOSE_ADVICE: PhraseTable = {
  amount: [`${COUNT} (more/extra) u/iu/unit/units, <number> mg/milligrams`],
  adjustment: [
    `increase/decrease/raise/lower/reduce/double/halve your (*) ${MEDICATION},
    increasing/decreasing/raising/lowering/reducing/doubling/halving your (*) ${MEDICATION},
    take/inject (some/an) more/less/extra ${INSULIN}`,
  ],
};
