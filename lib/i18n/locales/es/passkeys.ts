export const passkeys = {
  title: 'Llaves de acceso',
  description: 'Entra sin esperar un código',
  explanation:
    'Con una llave de acceso entras con tu cara, tu huella o el bloqueo de pantalla, sin esperar un código.',
  offerTitle: 'Entra más rápido la próxima vez',
  setUp: 'Crear',
  setUpLabel: 'Crear una llave de acceso',
  signIn: 'Usar llave de acceso',
  codeFallback: 'No se usó ninguna llave de acceso. Escribe tu correo y te enviaremos un código.',
  emptyTitle: 'Aún no tienes llaves de acceso',
  add: 'Añadir una llave',
  added: 'Llave de acceso añadida',
  creationFailed:
    'Este teléfono no pudo crear una llave de acceso, o ya tiene una. Puedes seguir entrando con un código.',
  unsupported: 'Este teléfono no admite llaves de acceso.',
  codeStillWorks: 'Siempre puedes entrar con un código enviado a tu correo.',
  unnamed: 'Llave de acceso',
  addedOn: 'Añadida el {{date}}',
  lastUsed: 'Último uso: {{age}}',
  neverUsed: 'Aún sin usar',
  remove: 'Eliminar la llave',
  removeLabel: 'Eliminar {{name}}. {{details}}',
  removeTitle: '¿Eliminar esta llave de acceso?',
  removeMessage:
    '«{{name}}» ya no servirá para entrar. Para que el teléfono deje de sugerirla, bórrala también de tus contraseñas guardadas.',
  removed: 'Llave de acceso eliminada',
};
