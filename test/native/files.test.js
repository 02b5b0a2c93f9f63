import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import { files } from '../../native/files';

jest.mock('react-native-file-access', () => ({
  Dirs: {
    CacheDir: '/app/cache',
    DocumentDir: '/app/files',
    LibraryDir: '/app/Library',
  },
  FileSystem: {},
}));

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  for (const name of [
    'cp',
    'exists',
    'isDir',
    'ls',
    'mkdir',
    'mv',
    'unlink',
    'writeFile',
  ]) {
    FileSystem[name] = jest.fn();
  }
});

test.each([
  ['android', 'file:///app/files/user/drafts/1.jpg'],
  ['ios', 'file:///app/Library/NoBackup/user/drafts/1.jpg'],
])('resolves a relative path on %s', async (platform, expectedUri) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(await files.getFileUri('drafts/1.jpg')).toBe(expectedUri);
});

test('writes bytes as base64 to a partial file and then renames it', async () => {
  await files.writeFile('receipts/1.jpg', Uint8Array.of(255, 216, 255).buffer);

  const path = '/app/files/user/receipts/1.jpg';
  expect(FileSystem.writeFile).toHaveBeenCalledWith(
    `${path}.partial`,
    '/9j/',
    'base64',
  );
  expect(FileSystem.mv).toHaveBeenCalledWith(`${path}.partial`, path);
});

test('leaves the target untouched when a copy fails', async () => {
  FileSystem.cp.mockRejectedValue(new Error('ENOSPC'));

  await expect(
    files.copyFile('file:///photo.jpg', 'drafts/1.jpg'),
  ).rejects.toThrow('ENOSPC');
  expect(FileSystem.mv).not.toHaveBeenCalled();
});

test('copies into a directory that already exists', async () => {
  FileSystem.mkdir.mockRejectedValue(new Error('EEXIST'));
  FileSystem.isDir.mockResolvedValue(true);

  await files.copyFile('file:///photo.jpg', 'drafts/1.jpg');

  expect(FileSystem.mv).toHaveBeenCalledTimes(1);
});

test('rejects when the parent directory cannot be created', async () => {
  FileSystem.mkdir.mockRejectedValue(new Error('EPERM'));

  await expect(
    files.copyFile('file:///photo.jpg', 'drafts/1.jpg'),
  ).rejects.toThrow('EPERM');
});

test('builds an upload part with the type that Android requires', async () => {
  FileSystem.exists.mockResolvedValue(true);

  expect(await files.createUploadPart('drafts/1.jpg', 'image/jpeg')).toEqual({
    uri: 'file:///app/files/user/drafts/1.jpg',
    name: '1.jpg',
    type: 'image/jpeg',
  });
});

test('rejects an upload part for a missing file', async () => {
  await expect(
    files.createUploadPart('drafts/1.jpg', 'image/jpeg'),
  ).rejects.toThrow('path=drafts/1.jpg does not exist');
});

test('ignores the deletion of a missing file', async () => {
  await files.deleteFile('drafts/1.jpg');

  expect(FileSystem.unlink).not.toHaveBeenCalled();
});

test('clears only the images in the temporary directories', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  FileSystem.exists.mockResolvedValue(true);
  FileSystem.ls.mockResolvedValue(['photo.JPEG', 'http-cache']);

  await files.clearTemporaryFiles();

  expect(FileSystem.unlink.mock.calls).toEqual([
    ['/app/cache/photo.JPEG'],
    ['/app/tmp/photo.JPEG'],
  ]);
});
