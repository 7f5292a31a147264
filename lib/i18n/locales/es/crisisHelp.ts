export const crisisHelp = {
  open: 'Ayuda en una crisis',
  crisis: {
    title: 'No tienes que pasar por esto a solas',
    message:
      'Si piensas en hacerte daño o sientes que ya no puedes más, habla con alguien ahora. Hay ayuda de día y de noche.',
  },
  urgent_medical: {
    title: 'Esto puede ser una urgencia',
    message:
      'No esperes una respuesta aquí. Llama ahora a emergencias, sigue tu plan de cuidados y pide a alguien cercano que se quede contigo.',
  },
  call: 'Llamar al {{phoneNumber}}',
  text: 'Escribir al {{phoneNumber}}',
  callEmergency: 'Emergencias: {{phoneNumber}}',
  localEmergencyNumber:
    'Llama al número de emergencias de tu zona o acude al servicio de urgencias más cercano.',
  phoneUnavailable:
    'Este dispositivo no puede hacerlo. Usa un teléfono para contactar con el {{phoneNumber}}.',
};
