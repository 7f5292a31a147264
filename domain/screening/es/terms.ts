import { INSULIN_BRAND } from '../commonTerms';

export const INSULIN = `(insulinas?|unidades|bolos?|basal|dosis|inyeccion(es)?|rapida|lenta|${INSULIN_BRAND})`;
export const PILLS = '(pastillas?|pildoras|tabletas|medicacion|medicamentos?|medicinas?|metformina)';
export const MEDICATION = `(${INSULIN}|${PILLS})`;
export const TAKE =
  '(tom[aeo]\\w*|pon[egdi]\\w*|pus[eio]\\w*|puesto|inyect\\w+|pinch\\w+|apli[cq]\\w+|met[eio]\\w*|trag\\w+|di|dado)';
export const GLUCOSE = '(azucar|glucosa|glucemia|glicemia|glucometro|medidor|sensor)';
export const DESIRE =
  '(quiero|quiere|quisiera|queria|deseo|desearia|ojala|ganas de|prefiero|preferiria|gustaria|merezco|(pienso|pensado|pensando|pense|pensar) en|ideas? de|decidi\\w*|planeo|planeando)';
