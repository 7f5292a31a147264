export const appLock = {
  title: 'Bloqueo de la app',
  description: 'Tras 1 minuto fuera',
  changePrompt: 'Confirma que eres tú',
  unlockPrompt: 'Desbloquea Evenday',
  enabled: 'Bloqueo activado. Evenday también se oculta al cambiar de app.',
  disabled: 'Bloqueo desactivado',
  passcodeRequired: 'Primero crea un código en los ajustes del teléfono y luego activa el bloqueo.',
  passcodeRemoved: 'El bloqueo se desactivó porque este teléfono ya no tiene código.',
  lockedTitle: 'Evenday está bloqueada',
  lockedMessage: 'Usa tu cara, tu huella o el código del teléfono para seguir donde lo dejaste.',
  unlock: 'Desbloquear',
};
