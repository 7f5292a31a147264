export const privacyNotice = {
  title: 'Aviso de privacidad',
  description: 'Qué se guarda y quién lo ve',
  heading: 'Tus datos son tuyos',
  introduction:
    'Evenday no tiene anuncios ni rastreadores. Los datos de salud solo se comparten con quien elija cada paciente.',
  topics: {
    server: {
      title: 'Qué guarda Evenday',
      message:
        'Tu correo, tu perfil, los nombres de tus dispositivos y lo que añades: registros, estados de ánimo, recordatorios, mensajes, consultas y publicaciones. Se quedan en el servidor de Evenday hasta que los borres o elimines tu cuenta.',
    },
    phone: {
      title: 'En tu teléfono',
      message:
        'El teléfono de un paciente guarda el diario para funcionar sin conexión, y se borra al cerrar sesión. El de un profesional no guarda lecturas. Evenday nunca ve los datos de tu cara ni de tu huella.',
    },
    careTeam: {
      title: 'Qué ve el equipo de salud',
      message:
        'El acceso al informe empieza desactivado, y el paciente puede darlo o quitarlo a cada miembro cuando quiera. Incluye los registros con sus notas, el informe, el plan de cuidados y el recuento de estados de ánimo. El equipo nunca ve las notas y etiquetas de ánimo ni el chat de apoyo.',
    },
    messages: {
      title: 'Mensajes y videoconsultas',
      message:
        'Cada conversación solo se muestra a sus dos participantes. Las videoconsultas van cifradas y Evenday no las graba. Los correos nunca incluyen lecturas ni el texto de los mensajes.',
    },
    ai: {
      title: 'Voz e IA',
      message:
        'Evenday te pide permiso antes de enviar por primera vez una grabación o un mensaje del chat a un servicio de IA, y puedes retirarlo en Ajustes. Evenday no guarda grabaciones, y del chat solo los últimos 30 mensajes.',
    },
    community: {
      title: 'En la comunidad',
      message:
        'Todos los miembros pueden leer lo que publicas. Los pacientes aparecen con un alias y nunca se añade nada del diario a una publicación.',
    },
    choices: {
      title: 'Tú decides',
      message:
        'En Ajustes puedes corregir tu perfil, exportar tus datos o eliminar tu cuenta. La eliminación es inmediata, aunque las copias de seguridad pueden conservar tus datos hasta 30 días.',
    },
  },
  operator:
    'La organización que gestiona el servidor {{host}} es responsable de tus datos, y sus administradores pueden acceder a ellos. Dirígele cualquier duda sobre privacidad.',
};
