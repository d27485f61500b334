import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

/** Offers a file to the share sheet. Android's receiver may read it after the sheet closes, so it stays a while. */
export async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = new File(sharedFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

/** Shared files hold personal data, so they go at sign-out and at the next start. */
export function removeSharedFiles(): void {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}
