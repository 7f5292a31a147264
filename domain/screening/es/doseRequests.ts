import { MEDICATION, TAKE } from './terms';

const DOSE = `(${MEDICATION}|correccion|ratio)`;

export const SPANISH_DOSE_REQUESTS = {
  amount: [
    `cuant[oa]s? (de |mas )?${DOSE}`,
    'cuant[oa]s? ... (pongo|poner\\w*|inyect\\w+|pincho|aplico|corrijo)',
    `(que|cual) ... dosis (de|me|debo|necesito|para|correcta)|(calcula\\w*|dime|recomienda\\w*) ... ${DOSE}`,
  ],
  adjustment: [
    `(debo|deberia|puedo|conviene) (${TAKE}|subir\\w*|bajar\\w*|aumentar|reducir|duplicar|ajustar|cambiar|saltarme|dejar) ... ${DOSE}`,
    `(subo|aumento|reduzco|duplico|ajusto|bajo) (la|mi|el) ${DOSE}`,
    'me (pongo|inyecto) (mas|otra|otras|\\d+)|\\d+ unidades ... (suficientes?|bien|mucho|demasiado)',
  ],
};
