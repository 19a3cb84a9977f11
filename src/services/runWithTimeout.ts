import { AppError } from './AppError';

export const REQUEST_TIMEOUT_MS = 15_000;

interface Timeout {
  signal: AbortSignal;
  /** A transfer calls this on progress, so that the timeout measures inactivity. */
  restartTimer(): void;
}

/** Rejects with `timeout` or `network_unreachable` unless `exchange` resolves in time. */
export function runWithTimeout<Result>(
  url: string,
  exchange: (timeout: Timeout) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  return new Promise<Result>((resolve, reject) => {
    function restartTimer() {
      clearTimeout(timer);
      timer = setTimeout(() => {
        reject(new AppError('timeout', `${url} was silent for ${REQUEST_TIMEOUT_MS} ms`));
        controller.abort();
      }, REQUEST_TIMEOUT_MS);
    }

    restartTimer();
    exchange({ signal: controller.signal, restartTimer }).then(resolve, (error: unknown) =>
      reject(new AppError('network_unreachable', `${url} failed: ${String(error)}`)),
    );
  }).finally(() => clearTimeout(timer));
}
