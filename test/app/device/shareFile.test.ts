import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deleteSharedFiles, shareFile } from '../../../src/infrastructure/device/shareFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const shareCsv = async (text: string) => {
  await shareFile({ name: 'statement.csv', mimeType: 'text/csv', text });
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  return { uri, options, bytes: [...(await new File(uri).bytes())] };
};

test('the share sheet gets a local file with the given name and MIME type', async () => {
  const { uri, options } = await shareCsv('a');

  expect(uri).toMatch(/^file:\/\/.+\/statement\.csv$/);
  expect(options).toEqual({ mimeType: 'text/csv' });
});

test('the file is UTF-8 and keeps its byte-order mark', async () => {
  const { bytes } = await shareCsv('\uFEFFಮ');

  expect(bytes).toEqual([0xef, 0xbb, 0xbf, 0xe0, 0xb2, 0xae]);
});

test('deleteSharedFiles deletes a file that was shared', async () => {
  const { uri } = await shareCsv('a');
  await deleteSharedFiles();

  expect(new File(uri).exists).toBe(false);
});
