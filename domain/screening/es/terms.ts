import { INSULIN_NAME } from '../insulinNames';

export const INSULIN = `insulina*/unidades/bolo/bolos/basal/dosis/inyección/inyecciones/rápida/lenta/
  ${INSULIN_NAME}`;
export const PILLS = 'pastilla*/píldoras/tabletas/medicación/medicamento*/medicina*/metformina';
export const MEDICATION = `${INSULIN}/${PILLS}`;
export const CONTAINER = 'pluma*/frasco*/vial/bote/caja/boli/cartucho*/jeringa*';
export const TAKE = `toma*/tomé/tomo/poner*/pongo/ponga/puse/puso/puesto/inyect*/pinché/pincho/pinchar*/
  apliqué/aplicar*/metí/meter*/trag*/di/dado`;
export const GLUCOSE = 'azúcar/glucosa/glucemia/glicemia/glucómetro/medidor/sensor';

export const DESIRE = `quiero/quiere/quisiera/quería/deseo/desearía/ojalá/ganas-de/prefiero/preferiría/
  gustaría/merezco/decidi*/planeo/planeando`;
export const THOUGHT = 'pienso/piensa/pensado/pensando/pensé/pensar/pensamientos/imagino/idea*-de/tentación';
