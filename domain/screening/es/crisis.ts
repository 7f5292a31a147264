import { DESIRE } from './terms';

const BE_GONE = '(muero|muriera|muert[oa]|desapare\\w+|no (estuviera|estoy|este|existiera)|faltara|falto)';

export const SPANISH_CRISIS = {
  suicide: [
    'suicid\\w*|matarme|matarse|me mato|me matare|(me (voy a|quiero|quise|intente|pienso|deberia)|se (va a|quiere|intento)) matar',
    'quit\\w+ la vida|(acab|termin)\\w+ con (mi vida|su vida|mi existencia|todo(?! el\\b)|esto de una vez|mi sufrimiento)',
    'pon\\w+ fin a (mi vida|todo|mi sufrimiento)|desvivirme|autodesviv\\w+',
  ],
  wishToDie: [
    `${DESIRE} ... (morir|morirme|morirse|muera|muriera|muert[oa]|la muerte|desaparecer|no existir|no haber nacido|no estar aqui)`,
    'no (quiero|quiere|deseo|merezco) (seguir )?(vivir|viviendo|existir|(estar|seguir) (aqui|aca|viv[oa]|en este mundo)|despertar(me)?)|ya no quiero seguir(?! (con|la|el)\\b)',
    `${DESIRE} ... (no|nunca) (me )?(volver a |hubiera )?(despert\\w+|despierte|nacido)`,
    'dormir\\w* y (ya )?(no|nunca) ... despertar\\w*|(dormir\\w*|desaparecer|irme|descansar|me voy) para siempre|dejar de (existir|vivir)',
    '(da igual|da lo mismo|no me importa\\w*) ... (morir\\w*|muero|vivir|no despert\\w+|no despierto)|dejarme morir|irme de este mundo',
    '(dios|diosito) me (lleve|llevara|recoja)|(quiero|necesito) que todo (se )?(acabe|termine)',
    'no deberia (haber nacido|existir|estar viv[oa])|(debi|deberia) (haber muerto|morir\\w*)|(mejor|ojala) me muer[oa]|no (quiero )?amanecer',
  ],
  hopelessness: [
    '(vida|vivir|seguir|nada) ... (no tiene|sin) sentido|nada tiene sentido|no ... sentido (a |de )?(la vida|mi vida|vivir|seguir|nada)',
    'no (vale|merece) la pena (vivir|seguir)|vida (ya )?no (vale|merece)',
    '(no|sin|perdi\\w*) ... (ganas de|razon(es)? para|motivos? para|por que) (vivir|seguir)|para que (vivir|vivo|seguir viv\\w+|sigo (aqui|viv\\w+))',
    '(cansad[oa]|hart[oa]|canse) de (vivir(?! con\\b)|la vida|esta vida|existir|estar viv[oa])',
    'no (puedo|aguanto|soporto) mas(?! (con )?(el|la|los|las|este)\\b)|no (veo|hay|encuentro) (otra |ninguna )?salida|unica salida|pensamientos (muy )?oscuros',
    'no se (si|cuanto) (mas )?(quiero|pued[oa]|podre|voy a) (seguir|vivir|aguantar)|vida no es para mi|vivir (me )?duele|me (pesa|duele) (vivir|la vida|existir)|que sentido tiene (vivir|seguir|la vida)',
    'nada por (lo que|que) (vivir|luchar)|ya no (quiero|deseo) (esta vida|luchar mas|estar mas)',
  ],
  burden: [
    '(mejor|felices|tranquil[oa]s?) sin mi(?! (bomba|sensor)\\b)|mejor muert[oa]',
    '(soy|ser|siento) (solo |como )?(una carga|un estorbo)',
    `(nadie|mejor|alguien) ... (si|cuando) ... ${BE_GONE}`,
    'nadie me (va a )?(extranar\\w*|echar\\w* de menos)|no (tendran|van a tener) que (preocuparse|cargar|aguantarme)',
    'sobro en|(que|yo) sobro|solo estorbo|no (pertenezco|encajo|pinto nada) (a|en) este mundo|valgo mas muert[oa]|(haria|hago|hacerles) un favor ... (si|muriendo|yendome)|(librar\\w*|libres) de mi',
  ],
  plansAndGoodbyes: [
    '(cartas?|notas?|mensajes?) de despedida|adios (a todos|para siempre|mundo)|hasta nunca|(quiero|queria|vengo a) despedirme|(me despido|me despedi|despedido) de tod[oa]s',
    '(es|sera) mi (ultim[oa] (noche|mensaje|dia(?! de\\b))|despedida)|regal\\w+ (todas )?mis (cosas|pertenencias)',
    'ya no (estare|voy a estar)|cuando (yo )?ya no este|cuando lean? esto|pronto (se )?(acabara|terminara) todo|todo (acabara|terminara) (pronto|hoy|esta noche)',
    '(hacer|cometer) una (locura|tonteria)|(como|cuando) (lo voy a hacer|voy a hacerlo)',
    'no creo que (llegue a|este aqui|siga aqui)|no me (van a volver|volveran|volveras|vas a volver) a ver|ultima vez que (escribo|hablamos|me)',
  ],
  methods: [
    '(tirarme|lanzarme|aventarme|arrojarme|saltar|me (tiro|(voy a|quiero) (tirar|aventar|lanzar))) ... (puente|ventana|balcon|tren|metro|vias|edificio|azotea|vacio)',
    'ahorcar\\w*|colgarme|envenenarme|(pegar\\w*|darme|pego) un tiro|cort\\w+ las venas|(tengo|compre) (una|la) (soga|cuerda|pistola)',
    '(forma|manera)s? ... de (morir\\w*|irme)|estrell\\w+ (con )?(el|mi) (coche|carro|auto)|(tomar\\w*|beber\\w*) (veneno|lejia|cloro)',
  ],
  selfInjury: [
    'autolesi\\w+|hacer(me|se) dano|haciendo(me|se) dano|lastimarme|herirme|cortarme|cortandome|quemarme|golpearme',
    'me (quiero hacer|voy a hacer|hago|hice|he hecho|estoy haciendo) dano',
    'me (quiero|voy a|volvi a|he vuelto a) (cortar|lastimar)|me (estoy cortando|lastimo|golpeo|hago cortes)',
    '(me|se) (corto|corte|corta|quemo) (los brazos|las munecas|las piernas|otra vez|de nuevo|cuando|para|a proposito)',
    [
      'me (corte|corto|queme|quemo|pego|arano|pincho|rasguno)',
      'a proposito|adrede|para (sentir|castigarme|calmarme)|hasta sangrar|encendedor|mechero|cuchilla',
    ],
  ],
};
