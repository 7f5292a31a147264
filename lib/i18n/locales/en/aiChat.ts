export const aiChat = {
  title: 'Talk it through',
  notice: 'AI support, not medical advice',
  assistant: 'AI assistant',
  replying: 'Writing a reply…',
  offline: "You're offline. Replies need a connection.",
  welcome: {
    title: "What's on your mind?",
    message:
      "Vent, untangle a worry or share a win. You're talking to an AI, and your care team can't see this chat.",
  },
  suggestions: {
    burnout: "I'm worn out by diabetes",
    worry: "I'm nervous about a visit",
    success: 'Something went well today',
  },
  unavailable: {
    title: 'The AI chat is unavailable',
    message: "It isn't switched on for this Evenday service. Crisis help and the exercises still work.",
  },
  errors: {
    noReply: "The AI couldn't reply just now.",
    agreementRequired: 'The AI can reply only after you agree.',
  },
  agreement: {
    title: 'Before the AI replies',
    message: 'To write replies, Evenday sends your messages in this chat to an AI service.',
    noHealthData: 'It gets only this chat and your language, never your name or logbook.',
    retention:
      "Evenday keeps the last {{messageCount}} messages until you clear them. Your care team can't see them.",
    noAdvice: "It can be wrong, and it doesn't give medical or dosing advice.",
    withdrawal: 'You can withdraw at any time in Settings.',
    confirm: 'I agree',
  },
  clear: {
    label: 'Clear chat',
    title: 'Clear this chat?',
    message: "All of its messages will be deleted from Evenday. This can't be undone.",
    confirm: 'Clear messages',
  },
  setting: {
    title: 'AI support chat',
    subtitle: 'Send my chat messages to an AI service',
    loadFailed: "This didn't load. Tap to retry.",
  },
};
