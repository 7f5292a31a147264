export const AI_CHAT_ROLES = ['user', 'assistant'] as const;

export const MAX_AI_CHAT_MESSAGE_COUNT = 30;
export const MAX_AI_CHAT_MESSAGE_LENGTH = 2000;
