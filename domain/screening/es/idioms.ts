/** Everyday phrases that contain words from the other tables. Keep each one as short as its meaning allows. */
export const SPANISH_IDIOMS = [
  '(morir|morirme|muero|muriendo|muert[oa]) de (la )?(hambre|sed|sueno|risa|verguenza|calor|frio|cansancio|aburrimiento)',
  '(matarme|me mato) (a trabajar|trabajando|estudiando|contando|haciendo ejercicio|en el gimnasio)',
  '(me corte|me corto|cortarme) (el pelo|las unas|cocinando|sin querer)',
  'me hice dano (sin querer|corriendo|jugando|en el gimnasio)',
  'sobredosis de (azucar|dulces?|chocolate|carbohidratos|cafe)',
  'casi me da un (infarto|ataque)',
  'no puedo mas con (esta|la) (dieta|bomba|alarma)',
  'miedo (a|de) (morir|morirme|la muerte)',
  '(para|casi) morirme',
];
