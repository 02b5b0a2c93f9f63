// The app's durable directory, kept in the browser's Cache Storage.

const openCache = () => caches.open('files');
const getCacheUrl = path => `${location.origin}/${path}`;

async function writeBlob(path, blob) {
  const cache = await openCache();
  await cache.put(getCacheUrl(path), new Response(blob));
}

async function findEntry(path) {
  const cache = await openCache();
  return cache.match(getCacheUrl(path));
}

async function readBlob(path) {
  const entry = await findEntry(path);
  if (!entry) {
    throw new Error(`No file exists at path=${path}`);
  }
  return entry.blob();
}

export const files = {
  async copyFile(sourceUri, path) {
    const response = await fetch(sourceUri);
    await writeBlob(path, await response.blob());
  },
  writeFile: (path, arrayBuffer) => writeBlob(path, new Blob([arrayBuffer])),
  hasFile: async path => Boolean(await findEntry(path)),
  getFileUri: async path => URL.createObjectURL(await readBlob(path)),
  createUploadPart: async (path, mimeType) =>
    new File([await readBlob(path)], path.split('/').at(-1), {
      type: mimeType,
    }),
  async deleteFile(path) {
    const cache = await openCache();
    await cache.delete(getCacheUrl(path));
  },
  async deleteDirectory(path) {
    const cache = await openCache();
    const requests = await cache.keys();
    await Promise.all(
      requests
        .filter(({ url }) => url.startsWith(`${getCacheUrl(path)}/`))
        .map(request => cache.delete(request)),
    );
  },
  // Temporary files are blob URLs, which the browser releases with the page.
  clearTemporaryFiles: async () => {},
};
