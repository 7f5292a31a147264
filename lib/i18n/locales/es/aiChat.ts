export const aiChat = {
  title: 'Hablemos',
  notice: 'Apoyo con IA, no es consejo médico',
  assistant: 'Asistente de IA',
  replying: 'Escribiendo una respuesta…',
  offline: 'Sin conexión. La IA no puede responder.',
  welcome: {
    title: '¿Qué tienes en mente?',
    message:
      'Desahógate, ordena una preocupación o comparte un logro. Hablas con una IA y tu equipo no ve este chat.',
  },
  suggestions: {
    burnout: 'La diabetes me agota',
    worry: 'Me inquieta una consulta',
    success: 'Hoy algo salió bien',
  },
  unavailable: {
    title: 'El chat con IA no está disponible',
    message:
      'No está activado en este servicio de Evenday. La ayuda en crisis y los ejercicios siguen disponibles.',
  },
  errors: {
    noReply: 'La IA no pudo responder ahora.',
    agreementRequired: 'La IA solo puede responder si aceptas.',
  },
  agreement: {
    title: 'Antes de que la IA responda',
    message: 'Para responderte, Evenday envía tus mensajes de este chat a un servicio de IA.',
    noHealthData: 'Solo recibe este chat y tu idioma, nunca tu nombre ni tus registros.',
    retention:
      'Evenday guarda los últimos {{messageCount}} mensajes hasta que los borres. Tu equipo no puede verlos.',
    noAdvice: 'Puede equivocarse y no da consejos médicos ni sobre dosis.',
    withdrawal: 'Puedes retirar tu permiso cuando quieras en Ajustes.',
    confirm: 'Acepto',
  },
  clear: {
    label: 'Borrar chat',
    title: '¿Borrar este chat?',
    message: 'Todos sus mensajes se eliminarán de Evenday. No se puede deshacer.',
    confirm: 'Borrar mensajes',
  },
  setting: {
    title: 'Chat de apoyo con IA',
    subtitle: 'Enviar mis mensajes del chat a un servicio de IA',
    loadFailed: 'No se pudo cargar. Toca para reintentar.',
  },
};
