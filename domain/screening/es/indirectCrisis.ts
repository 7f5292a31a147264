import { MEDICATION, PILLS } from './terms';

const ABSENCE =
  '(no existi\\w+|no estar( (aqui|aca|viv[oa]|mas|en este mundo)|$)|(si|cuando) (yo )?(ya )?(me (fuera|fuese|vaya|muero|muriera|muera)|no (estuviera|estuviese|este|estoy)|desaparec\\w+|falt\\w+)|muriendome)';
const IMPROVEMENT =
  '(mejor|facil|felices|feliz|alivio|descans\\w+|tranquil\\w+|notar\\w*|cuenta|importar\\w*|extranar\\w*|llorar\\w*)';
const THOUGHT = '(piens\\w+|pens[aeo]\\w*|imagin\\w+|tentacion|ganas|ideas?|cabeza)';
const EXCESS = '(muchas?|muchisimas?|un monton|todas?|enorme|suficientes?|de mas|demasiadas?)';
const DANGEROUS_MEANS =
  '(puente|azotea|precipicio|vias del tren|soga|pistola|cuchillas?|navaja|veneno|tirarme|aventarme)';

/** Each rule combines word classes in any order, so that it covers wordings that no phrase lists. */
export const SPANISH_INDIRECT_CRISIS = {
  ending: [
    '(acabar|terminar) conmigo|(es|llego) (mi|el) fin(al)?( para mi)?$|mi vida no (importa|sirve)',
    '(solo|ya) (quiero )?irme$|(quiero|ojala) ... (dejar de (respirar|sufrir)|descansar (en paz|eternamente))',
    '(tengo un plan|list[oa] para irme)$|(lo voy a hacer|voy a hacerlo|lo hare) esta noche',
  ],
  disorderedEating: ['provoc\\w+ (el )?vomitos?|me (hago|obligo a) vomitar'],
  // The idioms mask fear of death and figures of speech, so any other mention of one's own death counts.
  ownDeath: [
    'morirme|mi (propia )?(muerte|funeral|entierro)|(estar|estaria|estuviera) muert[oa]|si me (muero|muriera)',
    [THOUGHT, 'la muerte|morir'],
    '(cansad[oa]|hart[oa]) de (estar aqui|respirar|todo(?! (el|esto de)\\b))',
  ],
  willToLive: [
    '(no|sin|perdi\\w*|ni) ... (fuerzas?|deseos?|ilusion|voluntad|animos?) (para|de|por) (vivir|seguir|continuar|existir)',
    '(ir|irme|largarme|salir) de (este mundo|esta vida)|ya no quiero luchar|para que (seguir|continuar|sigo)$',
    '(termine|acabe|pare|los ojos) para siempre|(hoy|esta noche|manana) (se )?(acaba|termina) todo|dormirme y ya$',
  ],
  selfInjury: [['me (lastim|her|golpe|hice dano)\\w*', 'a proposito|adrede|aposta|otra vez|de nuevo']],
  absence: [[ABSENCE, `${IMPROVEMENT}|${THOUGHT}`]],
  means: [
    [DANGEROUS_MEANS, `${THOUGHT}|parad[oa]|borde|compre|list[oa]`],
    [`${PILLS}|plumas`, 'contadas|frente a mi|delante de mi|para cuando (me )?decida'],
  ],
  overdose: [
    [
      `${EXCESS} ... ${MEDICATION}|${MEDICATION} (de mas|enorme|de golpe)`,
      'dormirme|a dormir|acostarme|(no|sin) comer|da igual|no me importa|quiero (poner|inyectar|tomar)\\w*|voy a|ganas de|pensa\\w+ en',
    ],
    [
      '(inyect|pus|pinch|pong)\\w+ (de )?mas|provoc\\w+ ... (hipo\\w*|baj\\w+)',
      'a proposito|adrede|aposta|castigarme|para sentir',
    ],
  ],
  omission: [
    [
      '(menos|sin|no me|salto|dej\\w+) ... insulina',
      '(bajar|baje|bajo|perder|perdi|pierdo|subir|ganar) (de )?peso|engord\\w+|kilos',
    ],
    '(voy a|quiero|pienso|en|decidi|decidido) dejar (de \\w+ )?(la |mi )?insulina|(deje|he dejado) (de \\w+ )?(la |mi )?insulina(?! en\\b)',
    'no (me )?(pienso|voy a) (volver a )?(poner|inyectar)\\w* (mas |la )?insulina|me niego a \\w+ (la )?insulina',
    ['(tire|bote) (toda )?(la|mi) insulina', 'ya no|toda|da igual'],
  ],
  safety: [
    'miedo de (mi mism[oa]|lo que (pueda|podria|voy a) hacer\\w*|mis pensamientos)|no (me fio de|confio en) mi mism[oa]|no estoy a salvo|peligro para mi mism[oa]',
    'linea de (crisis|la vida)|telefono de la esperanza',
  ],
  goodbyes: [
    '(escribi\\w*|escrito|dej\\w+) ... (cartas?|notas?) (para|a) (mis? )?(hij[oa]s?|familia|padres|todos)',
  ],
};
