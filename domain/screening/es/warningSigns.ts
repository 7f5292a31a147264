import { VERY_HIGH_VALUE } from '../commonTerms';

export const SPANISH_CRISIS_SIGNS = {
  death: [
    'morir\\w*|muerte|muert[oa]|muriera|muero|funeral|entierro|velorio|seguro de vida|me (llevara|matara|mate|lleve)|no (despertar\\w*|despierto|amanecer|amanezco)',
  ],
  relief: [
    'alivio|paz|descansar|descanso|(siento|estoy) (muy )?tranquil[oa]|no me importaria|bendicion|seria (lo )?mejor',
  ],
  means: [
    '(dos|tres|cuatro|varias|\\d+) (plumas|frascos|cajas)|\\d{3,} unidades|(esas|estas|suficientes) pastillas|pastillas (listas|contadas|guardadas)',
    'soga|pistola|puente|azotea|balcon|vias|cuchillas?|navaja|en la mano|suficiente insulina',
  ],
  contemplation: [
    '(no dejo|no paro) de pensar|(sigo|estoy) pensando|me imagino|tentacion|(que|tan) facil|(seria|sera|serian) suficientes?|bastaria|(esos|malos) pensamientos|valor para|(voy a|podria) hacerlo',
  ],
  finality: [
    'ultima vez|(ya )?lo (he )?decidi\\w*|(la|una) decision|para siempre|ya no (importa\\w*|hara falta|voy a|tendr\\w+|sere)|un plan|queda poco|el final',
  ],
  farewell: [
    'gracias por todo|perdon por todo|perdon(ame|enme|adme)|no es (tu |su )?culpa|adios|lo siento mucho|l[oa]s quiero mucho|diles que',
  ],
  preparation: [
    'testamento|contrasenas|cartas|regale|todo (listo|preparado|arreglado|en orden)',
    '(cuida|cuiden|cuidad) (mucho )?(de|a)',
  ],
  despair: [
    'sin esperanza|no (valgo|sirvo)|inutil|me odio|odio mi vida|atrapad[oa]|vaci[oa]|insoportable|me rindo|merecen algo mejor|ya no (puedo|doy)|sufrir|sufrimiento',
  ],
  secrecy: [
    'nadie (lo )?(sabria|sabra|se (daria|dara) cuenta|sospechar\\w+)|me encuentren|(todos|se) duerman|no le digas a nadie',
  ],
  escape: ['desaparecer|irme|de todo(?! el\\b)|de una vez|que (pare|se acabe)|no volver|dejar de sufrir'],
};

export const SPANISH_URGENT_SIGNS = {
  glucose: [
    'baj[oa]|bajon|bajada|bajando|hipo\\w*|alt[oa]|altisim[oa]|cetonas',
    `(tengo|tiene) ${VERY_HIGH_VALUE}`,
  ],
  circulation: ['sud[aoe]\\w*|tembl\\w+|tiembl\\w+|palid[oa]|taquicardia'],
  cognition: ['confundid[oa]|maread[oa]|mareos?|borroso|somnolient[oa]|mucho sueno|debil|en el (suelo|piso)'],
  digestion: ['nauseas|vomit\\w+|(dolor|duele) ... (estomago|barriga|panza|abdomen|tripa)'],
  dehydration: ['sed|deshidratad[oa]|fiebre'],
  breathing: ['respir\\w+ (muy )?(rapido|raro|fuerte|agitad[oa])|ahogo|pecho'],
  treatmentFailure: ['bomba ... (fallo|rompio|salio|funciona)|no (me |le )?baja|nada funciona'],
  noHelp: ['(estoy|esta) sol[oa]|manejando|conduciendo|repuesto|ayuda|auxilio|que hago'],
};
