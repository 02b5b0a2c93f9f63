import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

// With quality below 1, iOS converts HEIC to JPEG instead of only labelling it so.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  quality: 0.9,
  maxWidth: 4000,
  maxHeight: 4000,
};

async function launchPicker(launch) {
  const result = await launch(PICKER_OPTIONS);
  if (result.errorCode) {
    throw new Error(
      `Image picker failed: errorCode=${result.errorCode}, errorMessage=${result.errorMessage}`,
    );
  }
  return result.didCancel ? null : { uri: result.assets[0].uri };
}

export const images = {
  /** The caller requests the camera permission first; the picker does not. */
  takePhoto: () => launchPicker(launchCamera),

  pickPhoto: () => launchPicker(launchImageLibrary),

  async resizeImage({ uri, maxDimension, quality }) {
    const rotationDegrees = 0;
    const outputDirectory = null;
    const keepMetadata = false;
    const image = await ImageResizer.createResizedImage(
      uri,
      maxDimension,
      maxDimension,
      'JPEG',
      quality,
      rotationDegrees,
      outputDirectory,
      keepMetadata,
      { onlyScaleDown: true },
    );
    return { uri: image.uri, sizeBytes: image.size };
  },
};
