/** Stands in for the files that the app can reach, by address. */
export const disk = new Map();

export const expoFileSystem = {
  Paths: { cache: 'file:///cache' },
  File: function (...parts) {
    const uri = parts.join('/');
    return {
      uri,
      arrayBuffer: async () => disk.get(uri),
      delete: () => disk.delete(uri),
      write: (content) => disk.set(uri, content),
      create({ overwrite = false } = {}) {
        if (disk.has(uri) && !overwrite) throw new Error('It exists');
      },
    };
  },
};
