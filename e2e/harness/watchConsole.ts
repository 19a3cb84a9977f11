import type { BrowserContext, ConsoleMessage } from '@playwright/test';

/** Chromium itself logs every failed request, and the server's refusals are part of its API. */
function isServerRefusal(message: ConsoleMessage, serverUrl: string): boolean {
  return (
    message.text().startsWith('Failed to load resource') &&
    message.location().url.startsWith(serverUrl)
  );
}

/** Adds each console error, warning and uncaught exception of `context` to `problems`. */
export function watchConsole(context: BrowserContext, serverUrl: string, problems: string[]): void {
  context.on('weberror', error => problems.push(error.error().stack ?? error.error().message));
  context.on('console', message => {
    if (['error', 'warning'].includes(message.type()) && !isServerRefusal(message, serverUrl)) {
      problems.push(`${message.text()} (${message.location().url})`);
    }
  });
}
