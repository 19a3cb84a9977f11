import ReactNativeBlobUtil from 'react-native-blob-util';

const FILE_SCHEME = 'file://';

export function toFileUri(path: string): string {
  return FILE_SCHEME + encodeURI(path);
}

export function toFilePath(uri: string): string {
  return decodeURI(uri.replace(FILE_SCHEME, ''));
}

export async function ensureDirectory(path: string): Promise<void> {
  if (!(await ReactNativeBlobUtil.fs.exists(path))) {
    await ReactNativeBlobUtil.fs.mkdir(path);
  }
}

export async function deleteFile(path: string): Promise<void> {
  if (await ReactNativeBlobUtil.fs.exists(path)) {
    await ReactNativeBlobUtil.fs.unlink(path);
  }
}

/**
 * Returns a free path for a file that is to be shared. Android shares from the cache directory
 * only. `fileName` may hold a supplier's invoice number, so it is reduced to safe characters.
 */
export async function prepareExportPath(fileName: string): Promise<string> {
  const directory = `${ReactNativeBlobUtil.fs.dirs.CacheDir}/exports`;
  const path = `${directory}/${fileName.replace(/[^\w.-]+/g, '-')}`;
  await ensureDirectory(directory);
  await deleteFile(path);
  return path;
}
