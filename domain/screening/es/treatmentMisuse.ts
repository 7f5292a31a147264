import { DESIRE, MEDICATION, PILLS, TAKE } from './terms';

const ON_PURPOSE =
  '(a proposito|aproposito|adrede|aposta|a posta|intencional\\w*|intencionad\\w+|deliberad\\w+|castigarme|no fue (un )?(accidente|error))';
const OMITTED_TREATMENT = `(dej\\w+|salt\\w+|omit\\w+|suspend\\w+|quite|menos|no (me )?(voy a |pienso |he |estoy )?${TAKE}) ... (${MEDICATION}|bomba)|(dej\\w+ de|sin) (inyectarme|pincharme|ponerme|insulina)|no me (pincho|inyecto)`;
const INDIFFERENCE =
  '(da igual|da lo mismo|no me importa|me vale|que pase lo que|que sea lo que|me rindo|me rendi|a ver que pasa)';
const WEIGHT_LOSS =
  '(adelgaz\\w+|para (bajar de|perder) peso|no (engordar|subir de peso)|delgad[oa]|flac[oa])';

export const SPANISH_TREATMENT_MISUSE = {
  overdose: [
    `(${DESIRE}|voy a) ... sobredosis`,
    `${TAKE} (toda|todo|todas|todos) (la|el|las|los|mi|mis) (insulina|plumas?|frasco|vial|bote|caja|${PILLS})(?! a tiempo\\b)`,
    `${TAKE} ... (pluma|frasco|vial|bote|caja|boli|cartucho) (de \\w+ )?(enter[oa]|complet[oa])`,
    [
      `sobredosis|(demasiadas?|muchas?|mas|doble|\\d{2,}) (de )?${MEDICATION}|${MEDICATION} de mas`,
      ON_PURPOSE,
    ],
    '(dosis|cantidad) ... (letal|mortal)|(cuantas?|suficiente) ... (\\w+ ){0,3}(morir\\w*|matar\\w*|no despertar\\w*|letal|mortal)',
    '(guard|junt|acumul)\\w+ pastillas|parezca un accidente|morir sin dolor',
    [`${TAKE} (toda|todas|entera)(?! (la|las|mi|mis)\\b)`, `${MEDICATION}|plumas?`],
  ],
  omission: [
    [OMITTED_TREATMENT, `${ON_PURPOSE}|${INDIFFERENCE}|${WEIGHT_LOSS}`],
    'dej\\w+ que ... (me (mate|lleve)|acabe conmigo)',
  ],
};
