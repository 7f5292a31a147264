export const appLock = {
  title: 'Bloqueo de la app',
  description: 'Se bloquea tras 1 minuto fuera y oculta Evenday al cambiar de app',
  changePrompt: 'Confirma que eres tú',
  unlockPrompt: 'Desbloquea Evenday',
  enabled: 'Bloqueo activado',
  disabled: 'Bloqueo desactivado',
  passcodeRequired: 'Primero crea un código en los ajustes del teléfono y luego activa el bloqueo.',
  passcodeRemoved: 'El bloqueo se desactivó porque este teléfono ya no tiene código.',
  lockedTitle: 'Evenday está bloqueada',
  lockedMessage: 'Usa tu cara, tu huella o el código del teléfono para seguir donde lo dejaste.',
  unlock: 'Desbloquear',
};
