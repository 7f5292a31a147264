export const messages = {
  title: 'Mensajes',
  write: 'Escribir',
  emergencyNotice: 'Los mensajes no son para emergencias.',
  disconnected: 'Sin conexión. Reconectando…',
  disconnectedDraft: 'Sin conexión. Tu borrador se queda aquí mientras reconectamos.',
  readOnly: 'Ya no hay un equipo en común, así que esta conversación es de solo lectura.',
  conversationStart: 'Aquí empieza la conversación.',
  ownPreview: 'Tú: {{text}}',
  sent: 'Enviado',
  read: 'Leído',
  unreadCount_one: '{{count}} sin leer',
  unreadCount_other: '{{count}} sin leer',
  emptyTitle: 'Aún no hay mensajes',
  emptyList: {
    patient: {
      message: 'Pregunta lo que necesites a tu equipo entre una consulta y otra.',
      action: 'Elegir a quién escribir',
    },
    clinician: {
      message: 'Aquí aparecerán las conversaciones con tus pacientes.',
      action: 'Elegir un paciente',
    },
  },
  emergencyAdvice: 'Si es urgente, llama a los servicios de emergencia.',
};
