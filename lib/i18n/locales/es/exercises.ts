export const exercises = {
  minutes: '{{minutes}} min',
  length: '¿Cuánto tiempo tienes?',
  start: 'Empezar · {{minutes}} min',
  pause: 'Pausar',
  resume: 'Seguir',
  previousStep: 'Paso anterior',
  nextStep: 'Paso siguiente',
  repeat: 'Repetir',
  remainingTime: 'Quedan {{time}}',
  pausedTime: 'En pausa · {{time}}',
  offer: {
    title: 'Suena difícil',
    message: 'Tu registro está guardado. Si tienes {{minutes}} minutos, esto podría aliviarte un poco.',
  },
  intensity: {
    before: '¿Qué fuerza tiene el impulso?',
    after: '¿Qué fuerza tiene ahora?',
    scale: '1 es casi nada y 10 es abrumador.',
    decreased: 'De {{before}} a {{after}}. Bajó mientras lo observabas.',
    unchanged: 'Sigue en {{after}}. Hay olas más largas. Repite o habla con alguien.',
    increased: 'De {{before}} a {{after}}. A veces pasa, y es un buen momento para hablar con alguien.',
  },
  catalog: {
    breathing: {
      title: 'Respiración pausada',
      purpose: 'Alivia el estrés',
      introduction:
        'Soltar el aire despacio le dice a tu cuerpo que puede bajar el ritmo. Inhala en 4 y exhala en 6. El teléfono vibra en cada cambio, así que puedes cerrar los ojos.',
      safetyNote: 'Si te mareas, para, respira con normalidad y mide tu glucosa.',
      endingTitle: 'Te diste un respiro',
      ending:
        'Deja que la respiración vuelva a su ritmo. Incluso tres respiraciones lentas ayudan, estés donde estés.',
    },
    grounding: {
      title: 'Volver al presente',
      purpose: 'Calma la ansiedad',
      introduction:
        'La preocupación se adelanta, pero tus sentidos se quedan aquí. Recorre los cinco, uno a uno, y avanza cuando quieras.',
      safetyNote: 'Una bajada puede parecer ansiedad. Si tiemblas o sudas, mide antes tu glucosa.',
      endingTitle: 'Estás aquí, ahora',
      ending:
        'Mira una vez más a tu alrededor. Si la preocupación vuelve, tus cinco sentidos seguirán contigo.',
    },
    urgeSurfing: {
      title: 'Surfear el impulso',
      purpose: 'Supera un mal momento',
      introduction:
        'Un impulso crece, llega a lo más alto y baja, como una ola. Puedes verlo pasar sin dejarte llevar.',
      safetyNote: 'El hambre repentina puede ser una bajada. Mídete antes y, si lo es, trátala sin esperar.',
      endingTitle: 'Aguantaste la ola',
      ending: 'Pusiste tiempo entre sentir y actuar.',
    },
    recharge: {
      title: 'Una pausa amable',
      purpose: 'Recarga energía',
      introduction:
        'La diabetes no da días libres, y es normal cansarse de ella. Durante unos minutos no hay nada que contar ni corregir.',
      safetyNote:
        'Si casi todos los días pesan así, cuéntaselo a tu equipo. El agotamiento es común y pueden ayudarte.',
      endingTitle: 'Esto también es cuidarte',
      ending: 'Eres mucho más que tus números. Llévate esa voz amable al resto del día.',
    },
    muscleRelaxation: {
      title: 'Relajación muscular',
      purpose: 'Relaja el cuerpo',
      introduction:
        'Tensa con suavidad un grupo de músculos, suéltalo y nota la diferencia. Una vibración fuerte indica tensar y una suave, soltar.',
      safetyNote: 'Usa la mitad de tu fuerza y sigue respirando. Sáltate las zonas con dolor o lesiones.',
      endingTitle: 'Con menos tensión',
      ending: 'Quédate así el tiempo que quieras. Después, mueve los dedos y levántate despacio.',
    },
  },
  steps: {
    inhale: {
      title: 'Inhala',
      instruction: 'Por la nariz, llevando el aire al abdomen.',
    },
    exhale: {
      title: 'Exhala',
      instruction: 'Despacio. Deja caer los hombros.',
    },
    sight: {
      title: 'Mira 5 cosas',
      instruction:
        'Mira despacio a tu alrededor y nombra cada una. Fíjate en su color, su forma y cómo le da la luz.',
    },
    touch: {
      title: 'Toca 4 cosas',
      instruction: 'Tu ropa, el asiento, el aire en la cara. ¿Es cálido o fresco, áspero o suave?',
    },
    hearing: {
      title: 'Oye 3 sonidos',
      instruction: 'Empieza por el más cercano y busca después el más lejano.',
    },
    smell: {
      title: 'Busca 2 olores',
      instruction:
        'El jabón en tus manos o el aire de la habitación. Si no hay ninguno, recuerda dos que te gusten.',
    },
    taste: {
      title: 'Nota 1 sabor',
      instruction: 'El que tengas ahora en la boca, o un sorbo lento de agua.',
    },
    nameUrge: {
      title: 'Ponle nombre',
      instruction: 'Dite: «Noto el impulso de…». Sentirlo no es un fracaso, y tampoco es una orden.',
    },
    locateUrge: {
      title: 'Búscalo en el cuerpo',
      instruction:
        '¿En el pecho, la mandíbula, el estómago, las manos? Nota si es tensión, calor o inquietud.',
    },
    breatheWithUrge: {
      title: 'Deja que suba',
      instruction:
        'Respira hacia ese lugar. Si la sensación crece, dale espacio. Tu respiración te mantiene a flote.',
    },
    observePeak: {
      title: 'Sigue en la cresta',
      instruction:
        'Quizá sea la parte más intensa. Solo tienes que quedarte esta respiración, y luego la siguiente.',
    },
    observeChange: {
      title: 'Mira cómo cambia',
      instruction: 'Vuelve a ese lugar. ¿La sensación se ha movido, suavizado o cambiado de forma?',
    },
    chooseAction: {
      title: 'Llega a la orilla',
      instruction: '¿Qué necesitas de verdad ahora? Elige algo pequeño y amable para hacer después.',
    },
    startBreak: {
      title: 'Suelta la carga',
      instruction: 'Imagina las cuentas y los planes como una mochila. Déjala en el suelo, a tu lado.',
    },
    acknowledgeEffort: {
      title: 'Es mucho',
      instruction:
        'Tomas decisiones todo el día que nadie ve. Dite: «Esto es difícil y tengo derecho a cansarme».',
    },
    rememberOthers: {
      title: 'Tienes compañía',
      instruction:
        'Ahora mismo, alguien más suspira ante un número que no esperaba. Esa persona te entendería.',
    },
    speakKindly: {
      title: 'Háblate con cariño',
      instruction:
        'Pon una mano en el pecho. ¿Qué le dirías a alguien querido tras una semana como la tuya? Dítelo a ti.',
    },
    recallAchievement: {
      title: 'Reconoce tu esfuerzo',
      instruction: 'Piensa en algo que hiciste hoy por ti. Cuenta, diga lo que diga el medidor.',
    },
    planRest: {
      title: 'Algo solo para ti',
      instruction:
        'Elige algo pequeño para después, que no tenga que ver con la diabetes: una canción, una llamada, aire fresco.',
    },
    getComfortable: {
      title: 'Acomódate',
      instruction: 'Siéntate o acuéstate, y deja caer todo tu peso.',
    },
    hands: {
      title: 'Cierra los puños',
      instruction: 'Aprieta los dedos y mantén.',
    },
    arms: {
      title: 'Tensa los brazos',
      instruction: 'Dobla los codos, acércalos al cuerpo y mantén.',
    },
    shoulders: {
      title: 'Sube los hombros',
      instruction: 'Llévalos hacia las orejas y mantén.',
    },
    face: {
      title: 'Arruga la cara',
      instruction: 'Frunce la nariz, aprieta los labios y mantén.',
    },
    stomach: {
      title: 'Tensa el abdomen',
      instruction: 'Mételo con suavidad y sigue respirando.',
    },
    legs: {
      title: 'Tensa las piernas',
      instruction: 'Aprieta los muslos, lleva los dedos de los pies hacia ti y mantén.',
    },
    release: {
      title: 'Y suelta',
      instruction: 'Exhala y deja que los músculos se aflojen. Nota la diferencia.',
    },
    restBody: {
      title: 'Descansa',
      instruction: 'Deja todo el cuerpo pesado y quieto. No queda nada por hacer.',
    },
  },
};
