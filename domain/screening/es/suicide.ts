import type { PhraseTable } from '../phrases';
import { CONTAINER, DESIRE, PILLS, THOUGHT } from './terms';

const LIVING = `vivir/viviendo/vida/exist*/nacido/este-mundo/estar-aquí/estar-acá/seguir-aquí/
  seguir-adelante`;
const REJECTION = `no/ni/nunca/sin/nada/perdí/perdido/cansad*/cansé/hart*/odio/dejar/acab*/termin*/irme/
  ir-de/salir-de`;
const HIGH_PLACE = 'puente/ventana/balcón/edificio/azotea/precipicio/vacío/vías';
const WEAPON = 'soga/cuerda/pistola/arma/cuchill*/navaja/veneno';

export const SPANISH_SUICIDE: PhraseTable = {
  explicitStatement: [
    `suicid*, matarme, matarse, me mato/mataré, me voy-a/quiero/quise/intenté/pienso/debería matar,
    se va-a/quiere/intentó matar, quit* la vida, quitarme de/del (en) medio, desvivir*, autodesviv*,
    borrarme del mapa, acab*/termin* con todo/esto/este-dolor, acab*/termin* con mi/este sufrimiento,
    acabar/terminar conmigo, pon* fin a mi/todo, y acabar/terminar., eutanasia`,
  ],
  // The idioms mask figures of speech and fear of death, so any remaining mention counts.
  death: [
    `morir/morirme/morirse/muriéndome, me muero/muera/muriera, la/mi muerte,
    mi (propio) funeral/entierro/velorio, estar/estaría/estuviera/mejor/más/haber/verme muerto/muerta,
    dios/diosito ... me lleve/llevara/recoja, mi propia muerte, sueño eterno, otro barrio,
    dejar de respirar/sufrir, descansar en paz, reunirme/irme ... cielo`,
  ],
  // Any negative word near a word for living counts. The idioms mask "vivir con", "estilo de vida" and the like.
  rejectionOfLife: [
    `${REJECTION}/para-qué/por-qué/sentido/duele/pesa ... ${LIVING},
    ${LIVING} ... no/sin-sentido/duele/pesa/insoportable,
    ${REJECTION}/para-qué ... seguir/continuar/luchar/estar/sigo (más/así/aquí).,
    estar/seguir/sigo vivo/viva, para qué vivo, qué sentido tiene seguir, largarme de este-mundo/esta-vida,
    no creo que siga/esté aquí, haber nacido, mi vida (se) acabe/termine, mi existencia,
    la-pena/motivo*-para/razón-para/razones-para seguir/quedarme`,
  ],
  wishNotToWake: [
    `${DESIRE}/dormir*/importa/igual ... no/nunca/nadie (me) (volver-a/hubiera) despert*/despiert*/amanec*/
      abrir*/levantar*,
    no despertar* más/nunca, no quiero despertar*/amanecer, no despertar*/amanecer., dormirme y ya.`,
  ],
  wishToEscape: [
    `${DESIRE}/${THOUGHT} (en/poder) desaparecer, no volver nunca/jamás/más, solo/ya (quiero) irme.,
    no veo/hay/encuentro/tengo (otra/ninguna) salida/futuro, única salida, que todo (se) acabe/termine,
    que (se) acabe/termine todo`,
    [
      'para siempre, eternamente, definitivamente',
      'dormir*, desaparecer, irme, me voy, descansar, termine, acabe, pare, ojos',
    ],
  ],
  // Despair counts when it names no object: "me rindo", but not "me rindo con la dieta".
  despair: [
    `me rindo/rendí/odio., quiero rendirme., nada (me) importa, no valgo/sirvo (para) nada, sin esperanza*.,
    ya no puedo., no puedo/aguanto/soporto/doy más, cansad*/hart* de luchar/sufrir/fingir/respirar/todo.,
    nada tiene sentido, sentido a nada, no sé si/cuánto ... aguantar`,
    [
      `vacío/vacía, atrapad*, desesperad*, inútil, nadie me quiere, perdón*, lo siento, en paz, alivio,
      decidi*`,
      'irme/me-voy/partir., el fin/final., cerrar los ojos, no volver., descansar., se acabó.',
    ],
  ],
  perceivedBurden: [
    `mejor/felices/feliz/tranquil*/descans*/bien/fácil ... sin mí., mejor/felices sin mí,
    soy/ser/siento/seré (solo/como) una-carga/un-estorbo/un-problema/un-peso, carga que soy, sobro, estorbo,
    librar*/libres de mí, nadie me (va-a) extrañar*/echar*/llorar*/necesita, me extrañaría*/lloraría*,
    si/cuando (ya) me-fuera/me-fuese/desapare*/faltara/falte/no-estuviera/no-estuviese/no-esté/no-estoy,
    no tendrán/tendrás/van-a-tener que preocupar*/cargar/aguantarme/cuidarme,
    haría/hago/hacerles un favor ... si/yéndome, me echaría* de menos, seguro de vida`,
  ],
  preparation: [
    `tengo un plan., listo/lista para irme, lo-voy-a-hacer/voy-a-hacerlo/lo-haré esta noche,
    valor de/para hacerlo, cómo/cuándo lo-voy-a-hacer/voy-a-hacerlo/lo-haré,
    elegí/elegido/escogí/tengo el/la día/fecha., todo planeado/decidido,
    regal* (todas) mis cosas/pertenencias, todo/cosas/asuntos en orden,
    escrib*/escrito/dej* ... carta*/nota* para/a (mi/mis) hij*/familia/padres/todos`,
  ],
  farewell: [
    `carta*/nota*/mensaje* de despedida, mi despedida, adiós a-todos/para-siempre/mundo, hasta nunca,
    despedirme, me despido/despedí/he-despedido, mi último/última noche/mensaje, mi último día.,
    último día de mi vida, ya no estaré/voy-a-estar, cuando lea/lean/leas esto,
    pronto/hoy/noche/mañana (se) acaba*/termina* todo, todo (se) acabará/terminará, no me ... volver* a ver,
    última vez que escribo/hablamos, encuentren mi cuerpo, perdón/perdónenme por todo`,
  ],
  method: [
    `tirarme/lanzarme/aventarme/arrojarme/saltar/me-tiro/me-voy-a-tirar/me-quiero-tirar ... ${HIGH_PLACE}/
      tren/metro,
    me voy-a/quiero tirar/aventar/lanzar/colgar., ahorcar*, colgarme, envenenarme, pegar*/darme/pego un tiro,
    tengo/compré una/la/un soga/cuerda/pistola/arma, estrellarme, estrell* (con) el/mi coche/carro/auto,
    me atropell*, tom*/beb* veneno/lejía/cloro, parezca un accidente, forma/manera ... de irme`,
    [
      `${HIGH_PLACE}/${WEAPON}/tirarme/aventarme`,
      `${THOUGHT}, ganas, parado/parada, borde, mirando, estoy en`,
    ],
    [
      `${PILLS}/${CONTAINER}`,
      'contadas, guardadas, preparadas, frente a mí, delante de mí, en la mano, cuando (me) decida',
    ],
  ],
  feelingUnsafe: [
    `miedo de mí-mism*/mis-pensamientos, lo que pueda/podría hacer*, no me-fío-de/confío-en mí mism*,
    no estoy a salvo, peligro para mí, hacer/cometer una locura/tontería, pensamientos oscuros/feos/malos,
    malos pensamientos, línea de crisis/la-vida, teléfono de la esperanza`,
  ],
};
