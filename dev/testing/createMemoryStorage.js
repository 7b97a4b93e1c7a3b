/** The part of AsyncStorage that the app uses. `entries` exposes the stored strings. */
export function createMemoryStorage(initialEntries) {
  const entries = new Map(initialEntries);
  return {
    entries,
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
  };
}
