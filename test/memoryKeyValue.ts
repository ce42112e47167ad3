/** A key-value store over `entries`. Every call passes through `gate` first. */
export const createMemoryKeyValue = (entries, gate) => ({
  async get(key) {
    await gate('get', key);
    return entries.get(key) ?? null;
  },
  async set(key, value) {
    await gate('set', key);
    entries.set(key, value);
  },
  async remove(key) {
    await gate('remove', key);
    entries.delete(key);
  },
});
