export const sync = {
  pending: 'pendiente',
  rejected: 'Por corregir',
  fix: 'Corregir',
  offlineBanner: 'Estás sin conexión. Los registros se sincronizarán después.',
  failedBanner: 'Ahora no se puede sincronizar. Tus registros están a salvo en este teléfono.',
  rejectedBanner: 'No se pudo sincronizar un registro.',
  rejections: {
    invalid_record: 'No se pudo sincronizar. Revísalo y vuelve a guardarlo.',
    value_out_of_range: 'No se pudo sincronizar porque su valor está fuera del rango permitido.',
    time_out_of_range: 'No se pudo sincronizar por su fecha. Revisa la fecha aquí y en tu teléfono.',
  },
  firstSyncTitle: 'Descargando tu diario',
  firstSyncMessage: 'Tu historial está llegando a este teléfono. Mientras tanto puedes añadir registros.',
  missingTitle: 'Esto se ha eliminado',
  missingMessage: 'Puede que se haya eliminado en otro teléfono.',
};
