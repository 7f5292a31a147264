import { defineActivity, defineContext, type Definition } from './definitions';

/** What is measured, eaten, injected or done. */
export const SPANISH_ENTRY_VOCABULARY: Definition[] = [
  [
    { tag: 'noun', entryType: 'glucose' },
    `glucosa|glucemia|glicemia|azúcar|azúcar en sangre|azúcar en la sangre|glucosa en sangre|hipoglucemia|
    hipo`,
  ],
  [
    { tag: 'hint', entryType: 'glucose' },
    `estoy|estaba|tengo|tenía|ando|amanecí|desperté|levanté|nivel|lectura|medición|glucómetro|medidor|
    sensor|dexcom|medí|miré|chequé|revisé|salió|marca|marcó|marcaba|me dio|bajó a|subió a|bajé a|subí a|
    bajada|bajón|alta|alto|baja`,
  ],
  [{ tag: 'unit', entryType: 'glucose', attributes: { unit: 'mgdl' } }, 'miligramos por decilitro'],
  [{ tag: 'unit', entryType: 'glucose', attributes: { unit: 'mmoll' } }, 'milimoles|milimoles por litro'],

  [
    { tag: 'noun', entryType: 'carbs' },
    'carbohidrato|carbohidratos|carbos|carbs|hidratos|hidratos de carbono|hc|ch',
  ],
  [{ tag: 'unit', entryType: 'carbs' }, 'gramos de glucosa'],
  [
    { tag: 'verb', entryType: 'carbs' },
    `comí|comimos|comido|desayuné|desayunado|almorcé|almorzado|cené|cenado|merendé|merendado|piqué|
    acabo de comer|acabo de desayunar|acabo de almorzar|acabo de cenar`,
  ],
  [{ tag: 'portion' }, 'mitad|cada uno|cada una|por ración|por porción|por rebanada|por pieza'],
  [
    { tag: 'meal' },
    'desayuno|almuerzo|comida|cena|merienda|colación|postre|comer|desayunar|almorzar|cenar|merendar',
  ],
  [
    { tag: 'food' },
    `arepa|arroz|avena|bocadillo|caramelos|cereal|cereales|cerveza|chocolate|ensalada|frijoles|fruta|
    galleta|galletas|helado|jugo|leche|manzana|naranja|pan|papas|pasta|pastel|patatas|pizza|plátano|
    refresco|sándwich|sopa|tacos|tortilla|tortillas|tostada|tostadas|yogur|zumo|café con azúcar|
    pollo|huevos|lentejas|paella|empanada|
    pastillas de glucosa|tabletas de glucosa`,
  ],

  [
    { tag: 'noun', entryType: 'insulin' },
    'insulina|bolo|basal|corrección|inyección|mi dosis|la rápida|de rápida|la lenta|de lenta',
  ],
  [{ tag: 'verb', entryType: 'insulin' }, 'inyecté|inyectado|acabo de inyectar|acabo de inyectarme'],
  [
    { tag: 'hint', entryType: 'insulin' },
    'puse|puesto|pinché|pinchado|apliqué|administré|corregí con|acabo de poner|acabo de ponerme',
  ],
  [{ tag: 'unit', entryType: 'insulin' }, 'unidad|unidades|ud|uds'],

  defineActivity('verb', 'walk', 'caminé|caminamos|caminado|anduve|andado|paseé|paseado'),
  defineActivity('noun', 'walk', 'caminar|caminando|caminata|andar|andando|pasear|paseo|senderismo'),
  defineActivity('verb', 'run', 'corrí|corrido|troté'),
  defineActivity('noun', 'run', 'correr|corriendo|carrera|trotar|trote'),
  defineActivity('verb', 'cycle', 'pedaleé'),
  defineActivity('noun', 'cycle', 'bici|bicicleta|ciclismo|spinning'),
  defineActivity('verb', 'swim', 'nadé|nadado'),
  defineActivity('noun', 'swim', 'nadar|nadando|natación|piscina'),
  defineActivity('noun', 'strength', 'pesas|fuerza|musculación|crossfit'),
  defineActivity('noun', 'yoga', 'yoga'),
  defineActivity('noun', 'sport', 'deporte|fútbol|baloncesto|básquet|tenis|pádel|voleibol|golf|boxeo'),
  [{ tag: 'verb', entryType: 'activity' }, 'entrené|entrenado|bailé|bailado|remé|ejercité'],
  [
    { tag: 'noun', entryType: 'activity' },
    `actividad|ejercicio|entrenamiento|entrenar|gimnasio|gym|cardio|pilates|zumba|baile|bailar|bailando|
    elíptica|caminadora|remo|estiramientos`,
  ],

  defineContext('fasting', 'en ayunas|en ayuno|ayunas|al despertar|al despertarme|al levantarme'),
  defineContext('before_meal', 'preprandial'),
  defineContext('after_meal', 'posprandial|postprandial'),
  defineContext('bedtime', 'antes de dormir|antes de acostarme|al acostarme'),

  [{ tag: 'grams' }, 'gramo|gramos'],
  [{ tag: 'milligrams' }, 'miligramos'],
  [
    { tag: 'otherUnit' },
    `kilómetro|kilómetros|metros|millas|pasos|vueltas|largos|cuadras|libras|onzas|litro|litros|mililitros|
    calorías|por ciento|grados|puntos|rebanada|rebanadas|trozo|trozos|pieza|piezas|taza|tazas|vaso|vasos|
    plato|cucharadas|cucharaditas|ración|raciones|porción|porciones|pastilla|pastillas|tabletas|vez|veces|
    segundos|semanas|meses|años|euros|pesos|dólares`,
  ],
  [
    { tag: 'otherSubject' },
    `peso|pesé|presión|tensión|pulso|pulsaciones|temperatura|fiebre|oxígeno|cetonas|colesterol|hemoglobina|
    glicosilada|proteína|proteínas|grasa|grasas|fibra|sal|alcohol|vino|agua|vitamina|metformina|
    ibuprofeno|aspirina|dormí|siesta|batería|edad`,
  ],
  [
    { tag: 'nonEntry' },
    `queda|quedan|quedé sin|se me acabó|se acabó|comprar|compré|receta|recetó|recoger|recogí|purgué|
    llené|objetivo|meta|ratio|vi|le puse|le inyecté`,
  ],
  [{ tag: 'nonEntrySuffix' }, 'caducó|nevera|promedio|activa|activas|por hora|por cada'],
];
