export class MemoryStorage {
  entries;
  /** Which writes fail, by key. */
  refuses = (_key) => false;

  constructor(entries = {}) {
    this.entries = new Map(Object.entries(entries));
  }

  getItem = async (key) => this.entries.get(key) ?? null;
  getAllKeys = async () => [...this.entries.keys()];
  multiGet = async (keys) =>
    keys.map((key) => [key, this.entries.get(key) ?? null]);
  multiRemove = async (keys) => keys.forEach((key) => this.entries.delete(key));
  setItem = async (key, value) => {
    if (this.refuses(key)) throw new Error('The disk is full');
    this.entries.set(key, value);
  };
}
