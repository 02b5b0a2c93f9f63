/** A phone's picker returns a HEIC photo as JPEG, and Chromium cannot decode HEIC. */
async function createPhoto(file) {
  if (!/\.hei[cf]$/i.test(file.name)) {
    return { uri: URL.createObjectURL(file) };
  }
  const response = await fetch('/control/jpeg', { method: 'POST', body: file });
  return { uri: URL.createObjectURL(await response.blob()) };
}

function selectImageFile(attributes) {
  const input = document.createElement('input');
  Object.entries({ type: 'file', accept: 'image/*', ...attributes }).forEach(
    ([name, value]) => input.setAttribute(name, value),
  );
  return new Promise(resolve => {
    input.onchange = () => resolve(createPhoto(input.files[0]));
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function resizeImage({ uri, maxDimension, quality }) {
  const response = await fetch(uri);
  const bitmap = await createImageBitmap(await response.blob());
  const scale = Math.min(
    1,
    maxDimension / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: quality / 100,
  });
  return { uri: URL.createObjectURL(blob), sizeBytes: blob.size };
}

export const images = {
  takePhoto: () => selectImageFile({ capture: 'environment' }),
  pickPhoto: () => selectImageFile(),
  resizeImage,
};
