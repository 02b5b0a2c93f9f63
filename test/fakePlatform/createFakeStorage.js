/* global jest */

export function createFakeSecureStorage() {
  let storedTokens = null;

  return {
    getTokens: jest.fn(async () => storedTokens),
    setTokens: jest.fn(async tokens => {
      storedTokens = tokens;
    }),
    clearTokens: jest.fn(async () => {
      storedTokens = null;
    }),
  };
}

/** @param {Map<string, string>} storedItems */
export const createFakeKeyValueStorage = storedItems => ({
  getItem: jest.fn(async key => storedItems.get(key) ?? null),
  setItem: jest.fn(async (key, value) => {
    storedItems.set(key, value);
  }),
  removeItem: jest.fn(async key => {
    storedItems.delete(key);
  }),
  getAllKeys: jest.fn(async () => [...storedItems.keys()]),
});

/** @param {Map<string, string | ArrayBuffer>} storedFiles The source URI or content by path. */
export const createFakeFiles = storedFiles => ({
  copyFile: jest.fn(async (sourceUri, path) => {
    storedFiles.set(path, sourceUri);
  }),
  writeFile: jest.fn(async (path, content) => {
    storedFiles.set(path, content);
  }),
  hasFile: jest.fn(async path => storedFiles.has(path)),
  getFileUri: jest.fn(async path => `file:///documents/${path}`),
  createUploadPart: jest.fn(async path => `file:///documents/${path}`),
  deleteFile: jest.fn(async path => {
    storedFiles.delete(path);
  }),
  deleteDirectory: jest.fn(async directory => {
    [...storedFiles.keys()]
      .filter(path => path.startsWith(`${directory}/`))
      .forEach(path => storedFiles.delete(path));
  }),
  clearTemporaryFiles: jest.fn(async () => {}),
});
