const MAX_EXCERPT_LENGTH = 90;

/** `notes` on one line, truncated with an ellipsis. Counts code points, so no surrogate pair is split. */
export function formatExcerpt(notes: string): string {
  const characters = Array.from(notes.replace(/\s*\n\s*/g, ' '));
  const ellipsis = characters.length > MAX_EXCERPT_LENGTH ? '…' : '';
  return characters.slice(0, MAX_EXCERPT_LENGTH).join('') + ellipsis;
}
