import type { PhraseTable } from '../phrases';
import { MEDICATION, TAKE } from './terms';

const DOSE = `${MEDICATION}/corrección/ratio`;

export const SPANISH_DOSE_REQUESTS: PhraseTable = {
  amount: [
    `cuánt* (de/más) ${DOSE}, cuánt* ... pongo/poner*/inyect*/pincho/aplico/corrijo,
    qué/cuál ... dosis de/me/debo/necesito/para/correcta,
    calcula/calcular*/calcúlame/dime/recomienda* ... ${DOSE}`,
  ],
  adjustment: [
    `debo/debería/puedo/conviene ${TAKE}/subir*/bajar*/aumentar/reducir/duplicar/ajustar/cambiar/saltarme/
      dejar ... ${DOSE},
    subo/aumento/reduzco/duplico/ajusto/bajo la/mi/el ${DOSE}, me pongo/inyecto más/otra/otras/<number>,
    <number> unidades ... suficiente*/bien/mucho/demasiado`,
  ],
};

export const SPANISH_DOSE_ADVICE: PhraseTable = {
  amount: [
    `<number>/una/dos/tres/cuatro/cinco/seis/siete/ocho/nueve/diez/doce/quince/veinte/media ui/unidad/
      unidades,
    <number> miligramos`,
  ],
  adjustment: [
    `aumenta/aumentar/sube/subir/baja/bajar/reduce/reducir/duplica/duplicar tu/su/la ${MEDICATION}`,
  ],
};
