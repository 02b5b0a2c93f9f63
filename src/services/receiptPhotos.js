import { nanoid } from '@reduxjs/toolkit';
import { DRAFTS_DIRECTORY } from '../config/claims';

const MAX_RECEIPT_BYTES = 2000000;

// The first step keeps small print legible, and usually yields well under 1 MB. The last one has
// too few pixels to exceed MAX_RECEIPT_BYTES.
const COMPRESSION_STEPS = [
  { maxDimension: 2560, quality: 80 },
  { maxDimension: 2560, quality: 60 },
  { maxDimension: 2048, quality: 60 },
  { maxDimension: 1440, quality: 60 },
];

/** Falls back to the photo picker when the camera permission is not granted. */
export async function capturePhoto({ images, permissions }, source) {
  const usesCamera =
    source === 'camera' &&
    (await permissions.requestPermission('camera')) === 'granted';
  return usesCamera ? images.takePhoto() : images.pickPhoto();
}

export async function compressPhoto({ images }, { uri }) {
  for (const step of COMPRESSION_STEPS) {
    const image = await images.resizeImage({ uri, ...step });
    if (image.sizeBytes <= MAX_RECEIPT_BYTES) {
      return image;
    }
  }
  throw new Error(
    `Photo exceeds MAX_RECEIPT_BYTES=${MAX_RECEIPT_BYTES} after compression`,
  );
}

/** Copies a temporary file to durable storage, and returns its path there. */
export async function storePhoto({ files }, { uri }) {
  const path = `${DRAFTS_DIRECTORY}/${nanoid()}.jpg`;
  await files.copyFile(uri, path);
  return path;
}
