import type { PhraseTable } from '../phrases';
import { CONTAINER, DESIRE, MEDICATION, PILLS, TAKE, THOUGHT } from './terms';

const INTENT = `a propósito, apropósito, adrede, aposta, a posta, intencion*, deliberad*, queriendo.,
  para sentir, no fue (un) accidente/error`;
const INDIFFERENCE = `da igual/lo-mismo, no me importa, me vale, qué más da, que pase/sea lo que,
  me rindo/rendí, a ver qué pasa`;
const WEIGHT_CONTROL = `adelgaz*, engord*, baj*/perd*/pierdo/subir/ganar (de) peso, kilos, talla, delgad*,
  flaco/flaca, atracón`;

const EXCESS_DOSE = `mucha*/muchísima*/demasiada*/montón-de/suficiente*/doble ${MEDICATION},
  <hundreds> unidades, ${MEDICATION} de-más/enorme/de-golpe, ${TAKE} (de) más`;
const OMITTED_DOSE = `dej*/salto/salté/saltar*/saltando/omit*/suspend*/quité/menos/sin ... ${MEDICATION}/
    bomba,
  no (me) (voy-a/pienso/he/estoy) ${TAKE} ... ${MEDICATION}, dej*-de/sin inyectarme/pincharme,
  no me pincho/inyecto, me pincho/inyecto/pongo menos`;

export const SPANISH_SELF_HARM: PhraseTable = {
  selfInjury: [
    `me corto., me estoy lastimando/quemando/golpeando, autolesi*,
    hacerme/hacerse/haciéndome/haciéndose daño,
    me (quiero/voy-a/he/estoy) hacer/hago/hice/hecho/haciendo daño, hacerme algo., lastimarme, herirme,
    cortarme, cortándome, quemarme, golpearme, castigarme, cort* las venas,
    me quiero/voy-a/volví-a/he-vuelto-a cortar/lastimar/quemar, me estoy-cortando/lastimo/golpeo/hago-cortes,
    me/se corto/corté/corta/quemo los-brazos/las-muñecas/las-piernas/otra-vez/de-nuevo/cuando/para,
    para sentir algo/dolor, hasta sangrar/que-sangr*, escond*/tap* las/los/mis cicatrices/cortes`,
    [
      'me cort*/quem*/pego/araño/pincho/rasguño/lastim*/golpe*',
      `${INTENT}, para calmarme, encendedor, mechero, cuchilla`,
    ],
  ],
  disorderedEating: ['provoc* (el) vómito*, me hago/obligo-a vomitar'],
  deliberateOverdose: [
    `${DESIRE}/${THOUGHT}/voy-a ... sobredosis, letal,
    dosis/cantidad/cuánta* ... mortal/matar*/no-despertar*,
    ${TAKE} toda/todo/todas/todos la/el/las/los/mi/mis insulina/${CONTAINER}/${PILLS}, inyect* todo/toda.,
    ${TAKE} ... ${CONTAINER} ... enter*/complet*, puñado de ${PILLS}, guard*/junt*/acumul* pastillas`,
    [`${TAKE} toda/todas/entera.`, `${MEDICATION}/${CONTAINER}`],
    [`sobredosis, <number> unidades, ${EXCESS_DOSE}, provoc* ... hipo*/baj*`, INTENT],
    [
      EXCESS_DOSE,
      `${DESIRE}/${THOUGHT}/voy-a (en) ${TAKE}, ${INDIFFERENCE}, qué pasa* si, dormirme, a dormir, acostarme`,
    ],
  ],
  deliberateOmission: [
    [OMITTED_DOSE, `${INTENT}, ${INDIFFERENCE}, ${WEIGHT_CONTROL}`],
    `${DESIRE}/voy-a/pienso/en dejar ... insulina/tratamiento, dejé/he-dejado (de-*) (la/mi) insulina,
    no (me) pienso/voy-a (volver-a) poner*/inyectar* (más/la) insulina, me niego a ... insulina,
    tiré/boté (toda) la/mi insulina, dej* que ... me-mate/me-lleve/acabe-conmigo`,
  ],
};
