/** A name that is one file on every system: no folder, no reserved character, no leading dot. */
export function safeFileName(name: string): string {
  return name.replace(/[\\/:*?"<>|%#\p{Cc}]/gu, '_').replace(/^[.\s]+/, '') || 'file';
}
