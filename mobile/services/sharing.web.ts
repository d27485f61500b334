import type { TextFile } from './sharing';

export async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** A download leaves nothing behind in the app. */
export function removeSharedFiles(): void {}
