export interface SystemBrowser {
  /** Where the server redirects at the end of sign-on. */
  signOnRedirectUrl: string;
  /** Resolves with the URL that the browser was redirected to, or null if the user cancelled. */
  openSignOn(url: string): Promise<string | null>;
  openUrl(url: string): Promise<void>;
}
