export const messages = {
  title: 'Messages',
  write: 'Message',
  emergencyNotice: 'Messages are not monitored for emergencies.',
  disconnected: "You're offline. Reconnecting…",
  disconnectedDraft: "You're offline. Your draft stays here while we reconnect.",
  readOnly: "You're no longer on the same care team, so this conversation is read-only.",
  conversationStart: 'This is the start of your conversation.',
  ownPreview: 'You: {{text}}',
  sent: 'Sent',
  read: 'Read',
  unreadCount_one: '{{count}} unread',
  unreadCount_other: '{{count}} unread',
  emptyTitle: 'No messages yet',
  emptyList: {
    patient: {
      message: 'Ask anyone on your care team a question between visits.',
      action: 'Choose a team member',
    },
    clinician: {
      message: 'Conversations with your patients appear here.',
      action: 'Choose a patient',
    },
  },
  emergencyAdvice: "If it's urgent, call emergency services.",
};
