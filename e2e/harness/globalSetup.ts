import { startPreviewBackend } from '../../dev/fixtures/startPreviewBackend';
import type { BackendAddresses } from '../../dev/fixtures/startTestBackend';
import { createCleanupStack } from '../../dev/stack/createCleanupStack';
import { findFreePort, getLocalUrl } from '../../dev/stack/ports';
import { startBuiltPreview } from '../../dev/stack/previewServer';

export interface StackAddresses extends BackendAddresses {
  previewUrl: string;
}

/** Starts the servers that all workers share. Playwright calls the result after the last test. */
export default async function startStack(): Promise<() => Promise<void>> {
  const cleanup = createCleanupStack();
  const previewPort = await findFreePort();
  const previewUrl = getLocalUrl(previewPort);
  try {
    const backend = cleanup.add(await startPreviewBackend({ previewUrl }));
    const settings = { serverUrl: backend.serverUrl };
    cleanup.add(await startBuiltPreview({ port: previewPort, settings }));
    // Workers are separate processes, which inherit the environment.
    process.env.STACK_ADDRESSES = JSON.stringify({ ...backend, previewUrl });
    return cleanup.stop;
  } catch (error) {
    await cleanup.stop();
    throw error;
  }
}
