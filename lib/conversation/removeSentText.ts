/** Returns what remains of `draftText` after `sentText` was sent. A rewritten draft is kept whole. */
export function removeSentText(draftText: string, sentText: string): string {
  const text = draftText.trimStart();
  return text.startsWith(sentText) ? text.slice(sentText.length).trimStart() : text;
}
