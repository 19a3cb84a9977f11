/** Stands in for react-native-blob-util. `files` maps each path to its content. */
export function createBlobUtilMock() {
  const files = new Map<string, string>();
  const fetch = jest.fn();

  async function readFile(path: string): Promise<string> {
    const content = files.get(path);
    if (content === undefined) {
      throw new Error(`No such file: ${path}`);
    }
    return content;
  }

  async function copyFile(sourcePath: string, destinationPath: string) {
    files.set(destinationPath, await readFile(sourcePath));
  }

  return {
    files,
    fetch,
    config: () => ({ fetch }),
    wrap: (path: string) => `wrapped:${path}`,
    fs: {
      dirs: { CacheDir: '/cache', DocumentDir: '/documents' },
      exists: async (path: string) => files.has(path),
      mkdir: async () => {},
      unlink: async (path: string) => files.delete(path),
      readFile,
      cp: copyFile,
      async mv(sourcePath: string, destinationPath: string) {
        await copyFile(sourcePath, destinationPath);
        files.delete(sourcePath);
      },
    },
  };
}

export type BlobUtilMock = ReturnType<typeof createBlobUtilMock>;
