export const calls = {
  checkCamera: 'Revisa tu cámara antes de entrar',
  startingCamera: 'Iniciando tu cámara…',
  cameraFailed: 'Tu cámara no se inició. Cierra otras apps que la usen o entra sin video.',
  joinNow: 'Entrar ahora',
  joinWithoutVideo: 'Entrar sin video',
  rejoin: 'Volver a entrar',
  earlyTitle: 'Aún es pronto',
  earlyMessage: 'Puedes entrar 10 minutos antes del inicio ({{time}}).',
  denied: {
    camera: 'Para que te vean, abre Ajustes y permite la cámara a Evenday. También puedes entrar sin video.',
    microphone: {
      title: 'Permite el micrófono',
      message:
        'Para que te oigan en la consulta, abre Ajustes y permite el micrófono a Evenday. También puedes enviar un mensaje.',
    },
    both: {
      title: 'Permite la cámara y el micrófono',
      message:
        'Para que te vean y te oigan, abre Ajustes y permite la cámara y el micrófono a Evenday. También puedes enviar un mensaje.',
    },
  },
  mute: 'Silenciar',
  unmute: 'Hablar',
  camera: 'Cámara',
  turnCameraOn: 'Encender cámara',
  turnCameraOff: 'Apagar cámara',
  flip: 'Girar',
  end: 'Colgar',
  selfView: 'Tu video',
  ownCameraOff: 'Tu cámara está apagada',
  peerCameraOff: 'Cámara apagada',
  peerMuted: '{{name}} está en silencio',
  continuesBehindReport: 'Sigues en la consulta. Vuelve atrás para ver el video.',
  phases: {
    connecting: {
      title: 'Conectando…',
      message: 'Suele tardar unos segundos.',
    },
    waiting: {
      title: 'Esperando a {{name}}',
      message: 'La consulta empezará en cuanto entre.',
    },
    peerLeft: {
      title: '{{name}} salió un momento',
      message: 'La consulta seguirá en cuanto vuelva.',
    },
    reconnecting: {
      title: 'Reconectando…',
      message: 'Se cortó la conexión. Quédate aquí y la consulta continuará.',
    },
    offline: {
      title: 'Estás sin conexión',
      message: 'La consulta seguirá en cuanto recuperes la conexión.',
    },
  },
  endTitle: '¿Terminar esta consulta?',
  endMessage: 'Terminará para ambos y no se podrá volver a entrar.',
  endVisit: 'Terminar consulta',
  stay: 'Seguir en la consulta',
  exits: {
    completed: {
      title: 'Consulta terminada',
      message: '¿Se te olvidó algo? Puedes escribir a {{name}} cuando quieras.',
    },
    cancelled: {
      title: 'Esta consulta se canceló',
      message: 'Escribe a {{name}} para buscar otro momento.',
    },
    missed: {
      title: 'Ya pasó la hora de esta consulta',
      message: 'Escribe a {{name}} para buscar otro momento.',
    },
    left: {
      title: 'Saliste de la consulta',
      message: 'Puedes volver a entrar mientras siga abierta.',
    },
    replaced: {
      title: 'Entraste desde otro teléfono',
      message: 'La consulta sigue allí. La cámara y el micrófono de este teléfono están apagados.',
    },
    mediaUnavailable: {
      title: 'La cámara o el micrófono no se iniciaron',
      message: 'Cierra otras apps que los usen y vuelve a entrar.',
    },
    rejected: {
      title: 'No pudimos entrar en la consulta',
    },
  },
};
