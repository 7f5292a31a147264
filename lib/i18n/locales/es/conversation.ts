export const conversation = {
  inputLabel: 'Tu mensaje',
  placeholder: 'Mensaje',
  send: 'Enviar',
  sending: 'Enviando',
  you: 'Tú',
  closedDraft: 'Ya no se puede enviar. Aún puedes copiar tu texto.',
  remaining_one: 'Queda {{count}} carácter',
  remaining_other: 'Quedan {{count}} caracteres',
  tooLong_one: 'Sobra {{count}} carácter',
  tooLong_other: 'Sobran {{count}} caracteres',
};
