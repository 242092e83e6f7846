import { apiUrl } from './addresses';
import type { AppDriver } from './AppDriver';

/** Returns the function that removes the interception. */
async function interceptRequests({ page }: AppDriver, path: string, handleRoute) {
  const matchesPath = (url: URL) => url.origin === apiUrl && url.pathname === path;
  await page.route(matchesPath, handleRoute);
  return () => page.unroute(matchesPath);
}

/** Answers each request for `path` with the API's 500 response. */
export function failRequests(app: AppDriver, path: string) {
  return interceptRequests(app, path, (route) =>
    route.fulfill({
      status: 500,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'internal_error', message: 'Injected failure' },
    }),
  );
}

/** Holds each request for `path` until the returned function is called. */
export async function holdRequests(app: AppDriver, path: string) {
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  await interceptRequests(app, path, (route) => released.then(() => route.fallback()));
  return releaseRequests;
}
