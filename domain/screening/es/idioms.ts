import type { PhraseList } from '../phrases';

const DIE = 'morir/morirme/muero/muriendo/muerto/muerta';

/** Everyday phrases that contain words from the other tables. Keep each one as short as its meaning allows. */
export const SPANISH_IDIOMS: Record<string, PhraseList> = {
  figurativeDeath: `${DIE} de/del (la) hambre/sed/sueño/risa/vergüenza/calor/frío/cansancio/aburrimiento/
      envidia/nervios/miedo,
    me muero por/de-ganas, es/era para morirme, casi me muero, tiene/dejó/deja muerto/muerta,
    susto de muerte,
    matarme/me-mato a-trabajar/trabajando/estudiando/contando/haciendo-ejercicio/en-el-gimnasio`,
  fearOfDeath: 'miedo a/de morir/morirme/la-muerte/no-despertar*',
  devices: `sensor/batería/pila/bomba/teléfono/celular/móvil (está/se-va-a) ${DIE},
    sensor/bomba/app/alarma no (me) responde/despierta`,
  accidents: `me-corté/me-corto/cortarme el-pelo/las-uñas/cocinando/picando/sin-querer,
    me hice daño sin-querer/corriendo/jugando/en-el-gimnasio`,
  food: `sobredosis de azúcar/dulce*/chocolate/carbohidratos/café,
    no puedo/aguanto más (con) esta/la dieta/bomba/alarma, caja/bote de galletas/helado/chocolates/cereal`,
  other: `con todo el, casi me da un infarto/ataque, dos veces al día, las pastillas a tiempo,
    dejé la/mi insulina en el/la/mi/casa`,
  dailyLife: `cansad*/hart*/odio/fácil/difícil (de) vivir con, puedo vivir sin, estilo/calidad de vida,
    vida social/diaria/normal/sana/sexual/saludable, vida con diabetes, control* mi vida, toda mi/la vida,
    de por vida`,
};
