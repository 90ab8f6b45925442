import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { disk } from '../testing/phone-files';
import { pickFile } from './file-picker';
import { shareCsv } from './files';

beforeEach(() => disk.clear());

test('a picked file is read where Expo Go can reach it, and is not deleted', async () => {
  const bytes = new ArrayBuffer(3);
  const uris = {
    android: {
      original: 'content://downloads/7',
      copy: 'file:///expo-go/copy',
    },
    ios: { original: 'file:///inbox/7', copy: 'file:///cache/copy' },
  }[Platform.OS];
  disk.set(Platform.OS === 'android' ? uris.original : uris.copy, bytes);
  jest
    .mocked(getDocumentAsync)
    .mockImplementation(async ({ copyToCacheDirectory = true }) => ({
      canceled: false,
      assets: [
        {
          uri: copyToCacheDirectory ? uris.copy : uris.original,
          name: 'elm-st.csv',
        },
      ],
    }));
  expect(await (await pickFile())?.read()).toBe(bytes);
  expect(disk.size).toBe(1);
});

test('closing the picker picks nothing', async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});

test('a second export on one day shares the newer content', async () => {
  await shareCsv('flat.csv', 'old');
  await shareCsv('flat.csv', 'new');
  const [uri, options] = jest.mocked(shareAsync).mock.calls[1];
  expect([disk.get(uri), options?.mimeType]).toEqual(['new', 'text/csv']);
});
