import { openAuthSessionAsync } from 'expo-web-browser';

const SCHEME = 'localseo://';

/**
 * Shows another service's page in the system browser, until it redirects to `localseo://…`.
 * Resolves with the path that it came back to, for `goToPath`, or null if the user closed it.
 * On the web the tab itself leaves, so the screen at that path must do the rest on both.
 */
export async function openHostedPage(url: string): Promise<string | null> {
  const result = await openAuthSessionAsync(url, SCHEME);
  return result.type === 'success' ? `/${result.url.slice(SCHEME.length)}` : null;
}
