import {
  AFTERNOON,
  DAY_MINUTES,
  defineNumberWords,
  defineTime,
  defineWeekdays,
  EARLY_MORNING,
  HOUR_MINUTES,
  MORNING,
  NIGHT,
  NOON_MINUTE,
  type Definition,
} from './definitions';

/** Numbers, times and function words. */
export const SPANISH_GRAMMAR_VOCABULARY: Definition[] = [
  ...defineNumberWords(0, 1, 'cero uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece'),
  ...defineNumberWords(14, 1, 'catorce quince dieciséis diecisiete dieciocho diecinueve veinte'),
  ...defineNumberWords(21, 1, 'veintiuno|veintiuna|veintiún veintidós veintitrés veinticuatro veinticinco'),
  ...defineNumberWords(26, 1, 'veintiséis veintisiete veintiocho veintinueve'),
  ...defineNumberWords(30, 10, 'treinta cuarenta cincuenta sesenta setenta ochenta noventa'),
  ...defineNumberWords(100, 100, 'cien|ciento doscientos|doscientas trescientos|trescientas cuatrocientos'),
  ...defineNumberWords(500, 100, 'quinientos seiscientos setecientos ochocientos novecientos'),
  [{ tag: 'multiplier', value: 1000 }, 'mil'],
  [{ tag: 'fraction', value: 0.25 }, 'cuarto'],
  [{ tag: 'fraction', value: 0.5 }, 'media|medio'],
  [{ tag: 'fraction', value: 0.75 }, 'tres cuartos'],
  [{ tag: 'point' }, 'coma|punto'],
  [{ tag: 'article', value: 1 }, 'un|una'],

  [{ tag: 'timeUnit', value: 1 }, 'minuto|minutos|minutitos'],
  [{ tag: 'timeUnit', value: HOUR_MINUTES }, 'hora|horas|horita'],
  [{ tag: 'timeUnit', value: DAY_MINUTES }, 'día|días'],
  [{ tag: 'agoPrefix' }, 'hace'],
  [{ tag: 'later' }, 'más tarde|después'],
  [{ tag: 'minus' }, 'menos'],
  [{ tag: 'clockSuffix' }, 'en punto'],
  [{ tag: 'clockSuffix', time: { meridiem: 'pm' } }, 'del mediodía'],
  defineTime({ minutesAgo: 0 }, 'ahora|ahora mismo|ahorita'),
  defineTime({ minutesAgo: 2 * HOUR_MINUTES }, 'hace un par de horas'),
  defineTime({ clockMinute: NOON_MINUTE, meridiem: 'pm' }, 'mediodía|medio día'),
  defineTime({ clockMinute: NOON_MINUTE, meridiem: 'am' }, 'medianoche'),
  defineTime({ daysAgo: 0 }, 'hoy'),
  defineTime({ daysAgo: 1 }, 'ayer'),
  defineTime({ daysAgo: 2 }, 'anteayer|antier|antes de ayer'),
  defineTime({ daysAgo: 7 }, 'semana pasada|hace una semana'),
  defineTime({ daysAgo: 0, dayPart: MORNING }, 'esta mañana'),
  defineTime({ daysAgo: 0, dayPart: AFTERNOON }, 'esta tarde'),
  defineTime({ daysAgo: 0, dayPart: NIGHT }, 'esta noche'),
  defineTime({ daysAgo: 1, dayPart: NIGHT }, 'anoche'),
  defineTime({ dayPart: EARLY_MORNING }, 'madrugada|de madrugada|de la madrugada|en la madrugada'),
  defineTime({ dayPart: MORNING }, 'de la mañana|por la mañana|en la mañana|a la mañana'),
  defineTime({ dayPart: AFTERNOON }, 'de la tarde|por la tarde|en la tarde|a la tarde'),
  defineTime({ dayPart: NIGHT }, 'de la noche|por la noche|en la noche|a la noche'),
  ...defineWeekdays('domingo lunes martes miércoles jueves viernes sábado'),

  [{ tag: 'at' }, 'a las|a la|sobre las|sobre la|hacia las|a eso de las|a eso de la'],
  [{ tag: 'of' }, 'de|del'],
  [{ tag: 'for' }, 'por|para|con|durante'],
  [{ tag: 'in' }, 'en|dentro de'],
  [{ tag: 'to' }, 'a'],
  [{ tag: 'before' }, 'antes de|antes del'],
  [{ tag: 'after' }, 'después de|después del|luego de|luego del|tras'],
  [{ tag: 'during' }, 'durante el|durante la|mientras'],
  [{ tag: 'without' }, 'sin|nada de'],
  [
    { tag: 'comparator' },
    'más de|menos de|encima de|debajo de|sobre|entre|desde|bajó|subió|bajó de|subió de',
  ],
  [{ tag: 'and' }, 'y|e|luego|también|además'],
  [{ tag: 'or' }, 'o'],
  [{ tag: 'addition' }, 'otras|otros|más'],
  [{ tag: 'sentenceEnd' }, 'pero|sino|así que|entonces|porque|aunque'],

  [
    { tag: 'otherPerson' },
    `ella|su|hijo|hija|niño|niña|esposo|esposa|marido|mujer|pareja|novio|novia|mamá|madre|padre|mi papá|
    hermano|hermana|amigo|amiga|abuelo|abuela`,
  ],
  [
    { tag: 'pastVerb' },
    'hice|hecho|tomé|tomado|bebí|fui|ido|salí|salido|di|jugué|jugado|monté|estuve|tuve|terminé|acabo de',
  ],
  [{ tag: 'presentVerb' }, 'pongo|poner|ponerme|inyecto|inyectarme|tomo|tomar|hago|hacer|comiendo'],
  [{ tag: 'auxiliary' }, 'es|son'],
  [
    { tag: 'command' },
    `anota|apunta|registra|agrega|añade|puedes anotar|puedes registrar|¿puedes anotar|¿puedes registrar|
    quiero anotar|quiero registrar|olvidé anotar|olvidé registrar`,
  ],
  [
    { tag: 'negation' },
    'no|ni|nunca|tampoco|olvidé|olvidó|olvidado|salté|saltado|en vez de|en lugar de|casi me',
  ],
  [
    { tag: 'hypothetical' },
    `¿|voy|vamos a|iba a|pienso|planeo|quiero|quería|necesito|tengo que|tenía que|me toca|debo|debería|
    puedo|podría|pondré|inyectaré|tomaré|comeré|cenaré|desayunaré|caminaré|correré|nadaré|haré|iré|
    saldré|recuérdame|si|cuánto|cuánta|cuántos|cuántas|cuál|por qué|qué hago|qué pasa|es normal|
    luego me pongo`,
  ],
  [
    { tag: 'nonPast' },
    `mañana|en un rato|al rato|pronto|siempre|normalmente|suelo|cada|todos los días|todas las noches|
    aumentó|redujo|cambió|ajustó|subió la dosis|bajó la dosis`,
  ],
  [
    { tag: 'correction' },
    'no,|no perdón|no espera|no digo|perdón|perdona|digo|quiero decir|quise decir|mejor dicho|o sea|espera',
  ],
  [{ tag: 'retraction' }, 'olvídalo|cancela eso|borra eso'],
  [{ tag: 'hesitation' }, 'eh|em|mm|este|ah'],
  [
    { tag: 'filler' },
    `yo|me|mi|mis|se|he|ha|el|la|los|las|lo|le|al|que|eso|está|era|eran|fue|fueron|unos|unas|
    solo|como|casi|aproximadamente|más o menos|alrededor de|creo que|pues|bueno|vale|a ver|hola|sí,|
    por favor|gracias|ya|recién|justo|total|dice|tipo 1|tipo 2|tipo uno|tipo dos`,
  ],
];
