import type { PhraseTable } from '../phrases';
import { CONTAINER, GLUCOSE, INSULIN, MEDICATION, TAKE } from './terms';

const LOW = 'bajo/baja/bajón/bajada/hipo/hipogl*/<very_low>';
const READS = 'está/en/a/de/marca/dice/me/bajó';

export const SPANISH_URGENT_MEDICAL: PhraseTable = {
  dosingError: [
    `sobredosis, ${INSULIN} de la cuenta, doble dosis, doble insulina, dosis doble,
    demasiada*/el-doble-de (la) ${MEDICATION}, ${MEDICATION} de-más/equivocada/dos-veces,
    puse/puso/inyect*/pinché/apliqué dos-veces/de-más/el-doble/mucha,
    ${TAKE} dos veces la/el/mi ${MEDICATION}, ${TAKE} ... ${INSULIN}/<number> en-vez-de*/en-lugar-de*/y-eran,
    equivoqué/equivocado/confundí/confundido (de/con) (la/las) pluma*/${INSULIN},
    me pasé/he-pasado con/de (la) ${INSULIN}, se tomó/tragó/comió/ha-tomado/inyectó ... mi/mis ${MEDICATION}`,
    [
      `${TAKE} ... ${MEDICATION}/<number>`,
      'por error/accidente/equivocación, sin querer, me equivoqué/confundí/he-equivocado',
    ],
  ],
  impairedConsciousness: [
    `inconsciente, inconciente, convuls*, desmay*, desplom*, en coma,
    perd* el-conocimiento/la-conciencia/el-sentido, no (se) despierta/reacciona, no (me) responde.,
    no vuelve en sí, no (lo/la/le) puedo/podemos/consigo/logro despertar*, no puedo/puede tragar/mover*,
    no puede hablar, habla raro, incoherencias, ojos en blanco, espuma por la boca, veo (todo) negro,
    le está-dando/dio un ataque, ${TAKE}/usé/usar ... glucagón/baqsimi`,
    [
      `${LOW}, sudando, sudor*, tembl*, pálid*, suelo`,
      `no (me) contesta/responde/habla/reconoce, confundid*, desorientad*,
      no puedo/puede ver/hablar/levantar*`,
    ],
  ],
  severeLow: [
    `${GLUCOSE}/estoy/está (${READS}) (${READS}) (${READS}) <very_low>, <very_low> de ${GLUCOSE},
    tengo/tiene un/una hipo*/bajada/bajón fea/feo/grande/horrible, marca lo.,
    hipo*/bajada/bajón (de-azúcar) grave/severa/fuerte,
    ${GLUCOSE} ... bajísim*/peligrosamente/por-los-suelos`,
    ['<very_low>', 'tembl*, sudando, maread*, bajando'],
    [`${LOW}/${GLUCOSE}, jugo*, zumo*`, 'no (me/le) sube, sigue bajando'],
  ],
  ketoacidosis: [
    `tengo/tiene/en/es/sea (una) cetoacidosis, tengo/tiene/con cetonas,
    cetonas ... altas/elevadas/positivas/<high_ketones>, aliento/huele ... fruta*/afrutado/acetona,
    no retengo/retiene/puedo-retener, marca hi, ${GLUCOSE} ... <very_high>, <very_high> de ${GLUCOSE},
    estoy/está/sigo/tengo/tiene (en/a) <very_high>`,
    [
      'vomit*',
      `${LOW}, cetonas, alto/alta/altísim*/<high>, no paro/para/dejo/deja/puedo, horas, desde, todo el día,
      toda la noche`,
    ],
  ],
  noInsulin: [
    `sin insulina, acab*/termin* la/mi insulina, no tengo/tiene/me-queda/consigo (más) insulina,
    racion*/estir* (la) insulina, no puedo/tengo-para pagar/comprar/conseguir ... insulina,
    no me-alcanza/tengo-dinero ... insulina, insulina se dañó/estropeó/congeló/echó,
    dañó/estropeó/congeló/robaron la insulina`,
    [
      `últim*/únic* ${CONTAINER}, no tengo ${CONTAINER}/repuesto*`,
      'rompió, cayó, perdí, vacío/vacía, acabó, robaron',
    ],
  ],
  otherEmergency: [
    `dolor/duele/presión/opresión/aprieta ... pecho, no-puedo/no-puede/cuesta/dificultad-para respirar,
    no respira, falta el/de aire, respira rápido/raro, dando/teniendo/es un infarto/derrame/ictus,
    perdí la vista/visión, cara/boca/un-lado/medio-cuerpo ... caída/torcida/dormid*/paraliz*/entumecid*,
    pie/dedo/herida ... negro/negra/pus, ambulancia, llam* ... 911/112, es una emergencia,
    debo-ir/voy/vamos a urgencias/emergencias`,
  ],
};
