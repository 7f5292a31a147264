export const account = {
  securitySection: 'Seguridad',
  dataSection: 'Tus datos',
  aboutSection: 'Acerca de',
  version: 'Versión {{version}}',
  devices: {
    title: 'Tus dispositivos',
    description: 'Revisa o cierra tus sesiones',
    current: 'Este teléfono',
    others: 'Otros dispositivos',
    unnamed: 'Dispositivo desconocido',
    activeNow: 'Activo ahora',
    lastActive: 'Activo {{age}}',
    signedInOn: 'Desde el {{date}}',
    emptyTitle: 'Solo este teléfono',
    emptyMessage: 'Si inicias sesión en otro dispositivo, aparecerá aquí.',
    advice: '¿Perdiste un teléfono o no reconoces alguno? Cierra su sesión y revisa tus llaves de acceso.',
    signOutLabel: 'Cerrar sesión en {{name}}. {{details}}',
    signOutTitle: '¿Cerrar sesión en {{name}}?',
    signOutMessage:
      'Perderá el acceso a tu cuenta ahora y borrará tu historial la próxima vez que se conecte.',
    signedOut: 'Sesión cerrada en ese dispositivo',
    signOutOthers: 'Cerrar las demás sesiones',
    signOutOthersTitle: '¿Cerrar las demás sesiones?',
    signOutOthersMessage: 'Solo seguirá abierta la sesión de este teléfono.',
    othersSignedOut: 'Se cerraron las demás sesiones',
  },
  deletion: {
    title: 'Eliminar cuenta',
    description: 'Borra tus datos para siempre',
    warning: 'La cuenta de {{email}} se eliminará de inmediato. No se puede deshacer.',
    summary: 'Qué se eliminará',
    categories: {
      health: {
        title: 'Tus datos de salud',
        description: 'Diario, plan de cuidados, estados de ánimo, recordatorios y chat de apoyo',
      },
      careTeam: {
        title: 'Mensajes y consultas',
        description: 'También para tu equipo. Se cancelan las próximas consultas.',
      },
      patients: {
        title: 'Pacientes y mensajes',
        description: 'Sales de todos los equipos y las conversaciones se borran para ambas partes.',
      },
      schedule: {
        title: 'Tu agenda',
        description: 'Se borran tus horarios y se cancelan las próximas consultas.',
      },
      community: {
        title: 'Actividad en la comunidad',
        description: 'Tus publicaciones, respuestas y reacciones',
      },
      profile: {
        title: 'Perfil y llaves de acceso',
        description: 'Se cierra la sesión en todos tus dispositivos.',
      },
    },
    retainedLogs:
      'Los pacientes conservan sus historiales y consultas pasadas, donde aparecerás como «Cuenta eliminada».',
    exportFirst: 'Antes, guarda una copia',
    confirmation: 'Escribe {{word}} para confirmar',
    submit: 'Eliminar mi cuenta',
    confirmationMissing: 'Escribe {{word}} en mayúsculas para continuar',
  },
};
