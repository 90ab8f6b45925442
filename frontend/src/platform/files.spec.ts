import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { pickFile } from './file-picker';
import { shareCsv } from './files';

const mockDisk = new Map();
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (...parts) {
    const uri = parts.join('/');
    return {
      uri,
      arrayBuffer: async () => mockDisk.get(uri),
      delete: () => mockDisk.delete(uri),
      write: (content) => mockDisk.set(uri, content),
      create({ overwrite = false } = {}) {
        if (mockDisk.has(uri) && !overwrite) throw new Error('It exists');
      },
    };
  },
}));

beforeEach(() => mockDisk.clear());

test('a picked file is read where Expo Go can reach it, and is not deleted', async () => {
  const bytes = new ArrayBuffer(3);
  const uris = {
    android: {
      original: 'content://downloads/7',
      copy: 'file:///expo-go/copy',
    },
    ios: { original: 'file:///inbox/7', copy: 'file:///cache/copy' },
  }[Platform.OS];
  mockDisk.set(Platform.OS === 'android' ? uris.original : uris.copy, bytes);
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
  expect(mockDisk.size).toBe(1);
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
  expect([mockDisk.get(uri), options?.mimeType]).toEqual(['new', 'text/csv']);
});
