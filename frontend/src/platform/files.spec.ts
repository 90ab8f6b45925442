import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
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

test('a picked file is read, and leaves no copy in the cache', async () => {
  const uri = 'file:///cache/picked';
  const bytes = new ArrayBuffer(3);
  mockDisk.set(uri, bytes);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: 'elm-st.csv', size: 3, lastModified: 0 }],
  });
  expect(await (await pickFile())?.read()).toBe(bytes);
  expect(mockDisk.size).toBe(0);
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
