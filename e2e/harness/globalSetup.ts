import { type BackendAddresses, startTestBackend } from '../../dev/fixtures/startTestBackend';
import { SIGN_ON_PATH } from '../../dev/preview/settings';
import { createCleanupStack } from '../../dev/stack/createCleanupStack';
import { findFreePort, getLocalUrl } from '../../dev/stack/ports';
import { startBuiltPreview } from '../../dev/stack/previewServer';
import { startSignOnProvider } from '../../dev/stack/signOnProvider';

export interface StackAddresses extends BackendAddresses {
  previewUrl: string;
}

/** Starts the servers that all workers share. Playwright calls the result after the last test. */
export default async function startStack(): Promise<() => Promise<void>> {
  const cleanup = createCleanupStack();
  const serverPort = await findFreePort();
  const previewPort = await findFreePort();
  const serverUrl = getLocalUrl(serverPort);
  const previewUrl = getLocalUrl(previewPort);
  try {
    cleanup.add(await startBuiltPreview({ port: previewPort, settings: { serverUrl } }));
    const signOnProvider = cleanup.add(
      await startSignOnProvider({
        serverUrl,
        previewRedirectUrl: previewUrl + SIGN_ON_PATH,
        provisionedAccounts: [],
      }),
    );
    const environment = {
      ...signOnProvider.serverEnvironment,
      CORS_ORIGINS: JSON.stringify([previewUrl]),
    };
    const backend = cleanup.add(await startTestBackend({ port: serverPort, environment }));
    // Workers are separate processes, which inherit the environment.
    process.env.STACK_ADDRESSES = JSON.stringify({ ...backend, previewUrl });
    return cleanup.stop;
  } catch (error) {
    await cleanup.stop();
    throw error;
  }
}
