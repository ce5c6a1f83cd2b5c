import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { TextFile } from '../services';

/** The file is not deleted, because on Android the target app can read it after this resolves. */
export const shareFile = async ({ name, mimeType, text }: TextFile): Promise<void> => {
  const file = new File(Paths.cache, name);
  // Written as bytes, so that no native string conversion can strip a byte-order mark.
  file.write(new TextEncoder().encode(text));
  await shareAsync(file.uri, { mimeType });
};
