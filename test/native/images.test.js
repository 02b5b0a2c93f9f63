import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { images } from '../../native/images';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

test('resolves the URI of a photo', async () => {
  launchCamera.mockResolvedValue({
    assets: [{ uri: 'file:///photo.jpg', width: 3000 }],
  });

  expect(await images.takePhoto()).toEqual({ uri: 'file:///photo.jpg' });
});

test('resolves null when the picker is cancelled', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await images.pickPhoto()).toBeNull();
});

test('rejects with the error code of the picker', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

  await expect(images.takePhoto()).rejects.toThrow(
    'errorCode=camera_unavailable',
  );
});

test('scales down to a JPEG without metadata', async () => {
  ImageResizer.createResizedImage.mockResolvedValue({
    uri: 'file:///small.jpg',
    size: 900,
  });

  const image = await images.resizeImage({
    uri: 'file:///photo.jpg',
    maxDimension: 2000,
    quality: 80,
  });

  expect(image).toEqual({ uri: 'file:///small.jpg', sizeBytes: 900 });
  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///photo.jpg',
    2000,
    2000,
    'JPEG',
    80,
    0,
    null,
    false,
    { onlyScaleDown: true },
  );
});
