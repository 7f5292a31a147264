import { VERY_HIGH_VALUE, VERY_LOW_VALUE } from '../commonTerms';
import { GLUCOSE, INSULIN, MEDICATION, TAKE } from './terms';

const LOW = '(baj[oa]|bajon|bajada|hipo|hipoglucemia|hipoglicemia)';

export const SPANISH_URGENT_MEDICAL = {
  dosingError: [
    'sobredosis|(doble dosis|dosis doble)',
    `${TAKE} ... (demasiadas?|el doble de) (la )?${MEDICATION}`,
    `${TAKE} ... ${MEDICATION} (de mas|equivocada|dos veces(?! al\\b))|${TAKE} dos veces (la|el|mi) ${MEDICATION}`,
    `${TAKE} ... (${INSULIN}|\\d+) en (vez|lugar) del?`,
    [
      `${TAKE} ... ${MEDICATION}`,
      'por (error|accidente|equivocacion)|sin querer|me (equivoque|confundi|he equivocado)',
    ],
    `(equivoque|equivocado|confundi|confundido) (de |con )?(la |las )?(plumas?|${INSULIN})`,
    `me (pase|he pasado) (con|de) (la )?${INSULIN}`,
  ],
  consciousness: [
    'inconsciente|inconciente|convuls\\w+|desmay\\w+|desplom\\w+|en coma|perdi\\w* (el conocimiento|la conciencia|el sentido)',
    'no (se )?(despierta|reacciona)|no (l[oae] )?(puedo|podemos|consigo|logro) despertar\\w*|no pued[eo] tragar',
    '(hij[oa]|espos[oa]|marido|mujer|madre|padre|mama|papa|abuel[oa]|amig[oa]|herman[oa]|pareja|nin[oa]) ... (\\w+ ){0,3}(no responde|habla raro)',
    `(${TAKE}|use|usar) ... (glucagon|baqsimi)`,
    ['sud\\w+|tembl\\w+|palid[oa]|suelo|piso', 'no (me )?(contesta|responde|habla|reconoce)'],
    'incoherencias|ojos en blanco|espuma por la boca',
  ],
  severeLow: [
    `(${GLUCOSE}|estoy|esta) ((esta|en|a|de|marca|dice|me|bajo) ){0,4}${VERY_LOW_VALUE}|${VERY_LOW_VALUE} de ${GLUCOSE}`,
    [`${LOW}|${GLUCOSE}|jugos?|zumos?`, 'no (me |le )?sube|sigue bajando'],
    [LOW, 'confundid[oa]|desorientad[oa]|no pued[eo] (ver|hablar|levantar\\w+)'],
    '(hipoglucemia|hipoglicemia) (grave|severa)',
    [VERY_LOW_VALUE, 'tembl\\w+|sudando|maread[oa]|bajando|mg'],
    `${GLUCOSE} ... (bajisim[oa]|peligrosamente|por los suelos)`,
  ],
  ketoacidosis: [
    '(tengo|tiene|en|es|sea) (una )?cetoacidosis|cetonas ... (altas|elevadas|positivas|1\\.[5-9]|(?<!\\.)[2-9])',
    [
      'vomit\\w+',
      `cetonas|alt[oa]|altisim[oa]|[3-6]\\d\\d|${LOW}|no (par|dej)[oa]|no puedo (parar|dejar)|horas|desde|todo el dia|toda la noche`,
    ],
    'aliento ... (frutas?|afrutado|acetona)|no (retengo|retiene|puedo retener)',
    `${GLUCOSE} ... ${VERY_HIGH_VALUE}|${VERY_HIGH_VALUE} de ${GLUCOSE}|((estoy|esta|sigo) (en|a)|tengo|tiene) ${VERY_HIGH_VALUE}|marca (hi|lo$)`,
  ],
  noInsulin: [
    '(quede|quedado|quedo|estoy|esta|llevo|lleva) ... sin insulina|(acabo|acabado|termino|terminado) (la|mi) insulina',
    'no (tengo|me queda|consigo) (mas )?insulina|no (puedo|tengo para) (pagar|comprar|conseguir) (la |mi |mas )?insulina|racion\\w+ (la )?insulina',
    'no (me alcanza|tengo dinero) ... insulina',
    ['(ultim[oa]|unic[oa]) (vial|frasco|pluma|cartucho)', 'rompio|cayo|perdi|vaci[oa]|acabo|robaron'],
  ],
  otherEmergency: [
    '(dolor|duele|presion|opresion) ... pecho|(no pued[eo]|cuesta|dificultad para) respirar|no respira|falta (el|de) aire|respira (muy )?(rapido|raro)',
    '(dando|teniendo|es) un (infarto|derrame|ictus)|(cara|boca) (caida|torcida)',
    '(llam\\w+|necesit\\w+) ... (ambulancia|911|112)|es una emergencia|(debo ir|voy|vamos) a (urgencias|emergencias)',
  ],
};
