import { fromByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';

const IMAGE_FILE_PATTERN = /\.(gif|heic|jpe?g|png|webp)$/i;

/** Callers store relative paths, because the iOS container path changes between installs. */
function getAbsolutePath(path) {
  // AppDelegate.swift excludes Library/NoBackup from backups. Android backs up nothing.
  const rootDirectory =
    Platform.OS === 'ios' ? `${Dirs.LibraryDir}/NoBackup` : Dirs.DocumentDir;
  return `${rootDirectory}/user/${path}`;
}

function getTemporaryDirectories() {
  return Platform.OS === 'ios'
    ? [Dirs.CacheDir, Dirs.LibraryDir.replace(/Library$/, 'tmp')]
    : [Dirs.CacheDir];
}

async function createParentDirectory(absolutePath) {
  const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  try {
    await FileSystem.mkdir(directory);
  } catch (error) {
    // Android rejects mkdir for a directory that exists.
    if (!(await FileSystem.isDir(directory))) {
      throw error;
    }
  }
}

async function deleteIfPresent(absolutePath) {
  if (await FileSystem.exists(absolutePath)) {
    await FileSystem.unlink(absolutePath);
  }
}

/** Writes beside the target, then renames, so that a full disk leaves no truncated file at path. */
async function replaceFile(path, writeContent) {
  const targetPath = getAbsolutePath(path);
  const partialPath = `${targetPath}.partial`;
  await createParentDirectory(targetPath);
  await deleteIfPresent(partialPath);
  await writeContent(partialPath);
  await FileSystem.mv(partialPath, targetPath);
}

async function getFileUri(path) {
  return `file://${getAbsolutePath(path)}`;
}

function hasFile(path) {
  return FileSystem.exists(getAbsolutePath(path));
}

export const files = {
  hasFile,
  getFileUri,

  copyFile: (sourceUri, path) =>
    replaceFile(path, partialPath => FileSystem.cp(sourceUri, partialPath)),

  writeFile(path, arrayBuffer) {
    const content = fromByteArray(new Uint8Array(arrayBuffer));
    return replaceFile(path, partialPath =>
      FileSystem.writeFile(partialPath, content, 'base64'),
    );
  },

  async createUploadPart(path, mimeType) {
    // React Native reports a missing upload file as a network error.
    if (!(await hasFile(path))) {
      throw new Error(`Upload file path=${path} does not exist`);
    }
    const name = path.split('/').pop();
    return { uri: await getFileUri(path), name, type: mimeType };
  },

  deleteFile: path => deleteIfPresent(getAbsolutePath(path)),

  deleteDirectory: path => deleteIfPresent(getAbsolutePath(path)),

  /** Deletes the photos that the image picker and the resizer left behind. */
  async clearTemporaryFiles() {
    for (const directory of getTemporaryDirectories()) {
      const fileNames = await FileSystem.ls(directory);
      await Promise.all(
        fileNames
          .filter(fileName => IMAGE_FILE_PATTERN.test(fileName))
          .map(fileName => deleteIfPresent(`${directory}/${fileName}`)),
      );
    }
  },
};
