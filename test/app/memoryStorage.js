export const memoryStorage = (items = {}) => ({
    items,
    getItem: async (key) => items[key] ?? null,
    setItem: async (key, value) => void (items[key] = value),
});
