/** Uses the copy command because `navigator.clipboard` is absent on a plain-HTTP store network. */
export async function copyText(text: string): Promise<void> {
  const fill = (event: ClipboardEvent) => {
    event.clipboardData?.setData('text/plain', text);
    event.preventDefault();
  };
  document.addEventListener('copy', fill);
  const copied = document.execCommand('copy');
  document.removeEventListener('copy', fill);
  if (!copied) await navigator.clipboard.writeText(text);
}
