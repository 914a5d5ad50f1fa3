import { SessionsService } from '@upwell/server';
import { test as standardTest } from '../support/standard-test.js';

/** Keeps cookies and the last page's CSRF token, and follows redirects, as a browser does. */
export function createPortalClient(server) {
  const cookies = new Map();
  let csrfToken = '';

  async function sendRequest(path, init = {}) {
    const url = new URL(path, server.url);
    const cookie = [...cookies].map(([name, value]) => `${name}=${value}`).join('; ');
    const response = await fetch(url, { ...init, headers: { cookie }, redirect: 'manual' });
    const { status, headers } = response;
    for (const header of headers.getSetCookie()) {
      const [name, value] = header.split(/[=;]/);
      cookies.set(name, value);
    }
    const html = await response.text();
    if (headers.has('location')) return sendRequest(headers.get('location'));
    csrfToken = html.match(/name="csrfToken" value="(.+?)"/)?.[1] ?? csrfToken;
    return { status, headers, html, path: url.pathname };
  }

  return {
    cookies,
    getCsrfToken: () => csrfToken,
    openPage: path => sendRequest(path),
    submitForm: (path, fields = {}) =>
      sendRequest(path, { method: 'POST', body: new URLSearchParams({ csrfToken, ...fields }) }),
    uploadFile(content, token = csrfToken) {
      const body = new FormData();
      body.set('csrfToken', token);
      body.set('file', new Blob([content]), 'members.csv');
      return sendRequest('/admin/import', { method: 'POST', body });
    },
  };
}

export async function openPortal(server, member) {
  const { token } = await server.app.get(SessionsService).createSession(member.id, 'portal');
  const client = createPortalClient(server);
  client.cookies.set('upwell_portal_session', token);
  await client.openPage('/admin');
  return client;
}

/** Adds `portal`, a client that is signed in as the standard fixture's admin. */
export const test = standardTest.extend('portal', ({ server, admin }) => openPortal(server, admin));
