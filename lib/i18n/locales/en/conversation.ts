export const conversation = {
  inputLabel: 'Your message',
  placeholder: 'Message',
  send: 'Send',
  sending: 'Sending',
  you: 'You',
  closedDraft: "This can't be sent now. You can still copy your text.",
  remaining_one: '{{count}} character left',
  remaining_other: '{{count}} characters left',
  tooLong_one: 'Too long by {{count}} character',
  tooLong_other: 'Too long by {{count}} characters',
};
