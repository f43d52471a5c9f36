import type { SharedFile } from './share';

export async function shareFile({ name, mimeType, content, encoding }: SharedFile): Promise<void> {
  const body = encoding === 'base64' ? Uint8Array.from(atob(content), (character) => character.charCodeAt(0)) : content;
  const href = URL.createObjectURL(new Blob([body], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
