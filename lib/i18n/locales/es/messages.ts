export const messages = {
  title: 'Mensajes',
};
