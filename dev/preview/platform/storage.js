const TOKENS_KEY = 'keychain';
const ITEM_KEY_PREFIX = 'app:';

export const readTokens = () => JSON.parse(localStorage.getItem(TOKENS_KEY));

export const secureStorage = {
  getTokens: async () => readTokens(),
  setTokens: async tokens =>
    localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
};

export const keyValueStorage = {
  getItem: async key => localStorage.getItem(ITEM_KEY_PREFIX + key),
  setItem: async (key, value) =>
    localStorage.setItem(ITEM_KEY_PREFIX + key, value),
  removeItem: async key => localStorage.removeItem(ITEM_KEY_PREFIX + key),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(ITEM_KEY_PREFIX))
      .map(key => key.slice(ITEM_KEY_PREFIX.length)),
};
