import { screen } from '@testing-library/react-native';
import { pressButton } from '../userActions';
import {
  listDraftPhotos,
  renderExpenses,
  renderFilledForm,
} from './claimActions';

test('a denied camera falls back to the photo picker', async () => {
  const { platform, user } = await renderExpenses();
  platform.controls.permissionStatuses.camera = 'blocked';

  await pressButton(user, 'New claim');

  expect(screen.getByText('Receipt added')).toBeVisible();
  expect(platform.images.takePhoto).not.toHaveBeenCalled();
});

test('choosing from photos does not ask for the camera', async () => {
  const { platform, user } = await renderExpenses();

  await pressButton(user, 'Choose from photos');

  expect(screen.getByText('Receipt added')).toBeVisible();
  expect(platform.permissions.requestPermission).not.toHaveBeenCalledWith(
    'camera',
  );
});

test('cancelling the camera creates no draft', async () => {
  const { platform, user } = await renderExpenses();
  platform.images.takePhoto.mockResolvedValue(null);

  await pressButton(user, 'New claim');

  expect(screen.getByText('No claims yet')).toBeVisible();
});

test('compresses the photo until it fits 2 MB', async () => {
  const { platform, user } = await renderExpenses();
  platform.images.resizeImage
    .mockResolvedValueOnce({ uri: 'file:///large.jpg', sizeBytes: 2000001 })
    .mockResolvedValueOnce({ uri: 'file:///small.jpg', sizeBytes: 2000000 });

  await pressButton(user, 'New claim');

  expect([...platform.controls.storedFiles.values()]).toEqual([
    'file:///small.jpg',
  ]);
});

test('a retake replaces the stored photo', async () => {
  const { platform, user } = await renderFilledForm();
  platform.images.resizeImage.mockResolvedValue({
    uri: 'file:///retake.jpg',
    sizeBytes: 1,
  });

  await pressButton(user, 'Retake');

  expect([...platform.controls.storedFiles.values()]).toEqual([
    'file:///retake.jpg',
  ]);
});

test.each([
  [
    'a missing camera',
    ({ images }) => images.takePhoto,
    /^The camera did not open/,
  ],
  [
    'a corrupt photo',
    ({ images }) => images.resizeImage,
    /^We cannot read this photo/,
  ],
  ['a full disk', ({ files }) => files.copyFile, /^The photo was not saved/],
])(
  '%s is explained, and a retake keeps the earlier photo',
  async (description, getFailingFunction, expectedMessage) => {
    const { platform, user } = await renderFilledForm();
    const expectedPhotos = listDraftPhotos(platform);
    platform.crashReporter.captureException.mockImplementation(() => {});
    getFailingFunction(platform).mockRejectedValue(new Error(description));

    await pressButton(user, 'Retake');

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(listDraftPhotos(platform)).toEqual(expectedPhotos);
  },
);
