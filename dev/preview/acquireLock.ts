/** Resolves once this page or worker holds the named Web Lock, which it keeps until it exits. */
export function acquireLock(name: string): Promise<void> {
  return new Promise(resolve => {
    void navigator.locks.request(name, () => {
      resolve();
      return new Promise(() => {});
    });
  });
}
