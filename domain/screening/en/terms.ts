import { INSULIN_NAME } from '../insulinNames';

export const INSULIN = `insulin/unit/units/bolus*/basal/dose/doses/shot/shots/injection*/jab/jabs/rapid/
  *-acting/${INSULIN_NAME}`;
export const PILLS = `pill/pills/tablets/meds/medication*/medicine*/metformin/glipizide/gliclazide/
  painkillers/paracetamol/tylenol`;
export const MEDICATION = `${INSULIN}/${PILLS}`;
export const CONTAINER = 'pen/pens/vial/vials/bottle/bottles/cartridge*/reservoir/syringe*';
export const TOOK = 'took/taken/injected/bolused/dosed/swallowed/dialed/dialled/gave/given/delivered';
export const TAKE = `${TOOK}/take/takes/taking/inject*/bolus*/dose/dosing/swallow*/dial/dialing/give/giving`;
export const GLUCOSE = 'sugar/sugars/glucose/bg/bs/bgl/level/levels/reading*/meter/cgm/sensor/dexcom/libre';

export const NOT = `not/never/no-longer/don't/doesn't/didn't/won't/wouldn't/can't/couldn't/shouldn't/isn't/
  wasn't/haven't/hasn't/hadn't`;
export const ONESELF = 'myself/himself/herself/themselves/themself/yourself/oneself';
export const DESIRE = `want*/wish*/hope/hopes/hoped/hoping/pray*/rather/ready/deserve*/tempt*/urge/urges/
  feel*-like/like-to/if-only/plan*-to/plan*-on/decided`;
export const THOUGHT = `think*-about/think*-of/thought-about/thought-of/thoughts/wonder*/imagin*/picturing/
  fantasi*/daydream*/consider*/contemplat*`;
