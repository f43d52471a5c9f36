import { CachesDirectoryPath, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Share from 'react-native-share';

export type SharedFile = { name: string; mimeType: string; content: string; encoding?: 'utf8' | 'base64' };

// Android reports a share as soon as an app is chosen, before that app has read the file.
const READING_TIME = Platform.OS === 'android' ? 5 * 60_000 : 0;

/** Hands a file to the share sheet, and removes our unencrypted copy afterwards. A browser downloads it. */
export async function shareFile({ name, mimeType, content, encoding = 'utf8' }: SharedFile): Promise<void> {
  const path = `${CachesDirectoryPath}/${name}`;
  await writeFile(path, content, encoding);
  try {
    await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
  } finally {
    setTimeout(() => void unlink(path), READING_TIME);
  }
}
