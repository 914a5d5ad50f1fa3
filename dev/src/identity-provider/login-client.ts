/**
 * Opens `authUrl` and submits the login form with `fields`, as a browser would. Resolves to the
 * callback URL that the provider redirects to, without requesting it.
 */
export async function submitProviderLogin(
  authUrl: string,
  fields: Record<string, string>,
): Promise<URL> {
  const cookies: string[] = [];

  async function fetchRedirectUrl(url: URL, options: RequestInit = {}): Promise<URL> {
    const headers = { cookie: cookies.join('; ') };
    const response = await fetch(url, { ...options, headers, redirect: 'manual' });
    cookies.push(...response.headers.getSetCookie().map(header => header.replace(/;.*/, '')));
    const location = response.headers.get('location');
    if (!location) throw new Error(`Expected a redirect from ${url}, received ${response.status}`);
    return new URL(location, url);
  }

  const loginUrl = await fetchRedirectUrl(new URL(authUrl));
  const body = new URLSearchParams(fields);
  const resumeUrl = await fetchRedirectUrl(loginUrl, { method: 'POST', body });
  return fetchRedirectUrl(resumeUrl);
}
