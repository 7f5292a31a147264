import { MEDICATION, PILLS } from './terms';

/** These fragments are rare in everyday talk, so they count without any surrounding words. */
export const SPANISH_CRISIS_KEY_PHRASES = {
  existence: [
    '(estar|seguir|sigo) (viv[oa]|viviendo)|(de|no|para) existir|mi existencia|haber nacido|(de|para|por que) vivir$|seguir (aqui|aca)$|en este mundo$',
  ],
  ending: [
    'no despertar\\w*( mas| nunca|$)|(acabar|terminar) con (esto|este dolor|este sufrimiento)|dejar de sufrir|no volver (nunca|jamas)$|sueno eterno|(al|el) otro barrio|borrarme del mapa|quitarme de en medio',
    'y (acabar|terminar)$|mi vida (ya )?no tiene (arreglo|solucion|remedio|valor)',
  ],
  aftermath: ['me (extranaria|extranarian|echaria de menos|lloraria)|encuentren mi cuerpo'],
  planning: ['(elegi|elegido|escogi) (el|un|la|una) (dia|fecha)$|valor (de|para) hacerlo|despedirme'],
  lethalAmount: [
    `todas (las|mis) plumas|punado de ${PILLS}|${MEDICATION} (queriendo|con intencion)`,
    'inyect\\w+ (todo|toda)(?! (el|los)\\b)',
  ],
  selfInjury: [
    'para sentir (algo|dolor)|castigarme|hasta sangrar|(escond|tap)\\w+ (las|los|mis) (cicatrices|cortes)',
  ],
};

export const SPANISH_URGENT_KEY_PHRASES = {
  dosingError: [`se (tomo|trago|comio|ha tomado|inyecto) (\\w+ ){0,2}mis? ${MEDICATION}|demasiada insulina`],
  severeLow: [
    '(tengo|tiene|con|dando) (una|un) (bajada|bajon|hipo\\w*) (de azucar )?(muy )?(fuerte|fea|feo|grande|horrible)',
  ],
  consciousness: [
    'no vuelve en si|no (puede|puedo) (hablar|mover\\w*)|le (esta dando|dio) un ataque|veo (todo )?negro',
  ],
  stroke: ['(cara|un lado|medio cuerpo) ... (dormid[oa]|paraliz\\w+|entumecid[oa])|perdi la (vista|vision)'],
  noInsulin: [
    'insulina se (dano|estropeo|congelo|echo a perder)|se (me )?(dano|estropeo|congelo) la insulina',
  ],
};
