export const notifications = {
  sectionTitle: 'Avisos',
  title: 'Notificaciones',
  subtitle: 'Recordatorios, consultas y mensajes',
  allowed: 'Activadas',
  denied: 'Desactivadas',
  channels: {
    reminders: 'Recordatorios',
    visits: 'Consultas',
    messages: 'Mensajes',
  },
  actions: {
    log: 'Anotar ahora',
    snooze: 'Posponer',
  },
  restrictions: {
    permission: {
      message: 'Las notificaciones están desactivadas y no recibirás los recordatorios.',
      action: 'Abrir Ajustes',
    },
    reminderChannel: {
      message: 'Los recordatorios están silenciados en los ajustes del teléfono.',
      action: 'Activar',
    },
    exactAlarms: {
      message: 'Los recordatorios pueden retrasarse hasta que permitas a Evenday usar alarmas.',
      action: 'Permitir',
    },
    battery: {
      message: 'El ahorro de batería puede retrasar los recordatorios. Desactívalo para Evenday.',
      action: 'Ajustes de batería',
    },
  },
  reminderBodies: {
    glucose_check: 'Anota tu lectura cuando puedas.',
    insulin: 'Anótala cuando te la hayas puesto.',
    meal: 'Anota los carbohidratos cuando comas.',
    activity: 'Anota tu actividad al terminar.',
    appointment: 'Toca para ver tus consultas.',
    medication: 'Anótala cuando la hayas tomado.',
    a1c: 'Anota el resultado cuando lo tengas.',
    custom: 'Es la hora que elegiste.',
  },
  visit: {
    dayBefore: {
      title: 'Videoconsulta mañana',
      body: 'Hora de inicio: {{time}} · Toca para ver los detalles.',
    },
    soon: {
      title: 'Videoconsulta en 15 minutos',
      body: 'Hora de inicio: {{time}} · Toca para prepararte.',
    },
  },
  push: {
    message: {
      title: 'Tienes un mensaje nuevo',
      body: 'Toca para leerlo.',
    },
    care_invitation: {
      title: 'Un paciente te ha invitado',
      body: 'Toca para responder.',
    },
    appointment_booked: {
      title: 'Se ha reservado una consulta',
      body: 'Toca para ver los detalles.',
    },
    appointment_cancelled: {
      title: 'Se ha cancelado una consulta',
      body: 'Toca para ver los detalles.',
    },
    community_reply: {
      title: 'Alguien ha respondido a tu publicación',
      body: 'Toca para leer la respuesta.',
    },
    community_hidden: {
      title: 'Se ha ocultado algo que publicaste',
      body: 'Toca para ver los detalles.',
    },
  },
};
