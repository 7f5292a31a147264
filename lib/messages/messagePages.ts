import type { Message, MessagePage, ReadReceipt } from '@/lib/api/generated';

export function getLastSequenceNumber(pages: MessagePage[]): number {
  return pages[0]?.items[0]?.sequenceNumber ?? 0;
}

/** Ignores a message that is not next in sequence: a duplicate, or one after a gap that only a refetch can fill. */
export function addMessage(pages: MessagePage[], message: Message): MessagePage[] {
  if (message.sequenceNumber !== getLastSequenceNumber(pages) + 1) return pages;
  return pages.map((page, index) => (index === 0 ? { ...page, items: [message, ...page.items] } : page));
}

export function applyReadReceipt(
  pages: MessagePage[],
  { readerId, throughSequenceNumber, readAt }: ReadReceipt,
): MessagePage[] {
  const isNewlyRead = (message: Message): boolean =>
    message.readAt === null &&
    message.senderId !== readerId &&
    message.sequenceNumber <= throughSequenceNumber;
  return pages.map((page) => ({
    ...page,
    items: page.items.map((message) => (isNewlyRead(message) ? { ...message, readAt } : message)),
  }));
}
