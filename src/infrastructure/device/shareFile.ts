import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { TextFile } from '../services';

const getShareDirectory = (): Directory => new Directory(Paths.cache, 'shared');

/** The file is not deleted, because on Android the target app can read it after this resolves. */
export const shareFile = async ({ name, mimeType, text }: TextFile): Promise<void> => {
  const directory = getShareDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, name);
  // Written as bytes, so that no native string conversion can strip a byte-order mark.
  file.write(new TextEncoder().encode(text));
  await shareAsync(file.uri, { mimeType });
};

export const deleteSharedFiles = async (): Promise<void> => {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
};
