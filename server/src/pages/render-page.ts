import type { FastifyReply } from 'fastify';
import { renderView } from '../core/views.js';

// The pages have no scripts, and load nothing from another origin.
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "style-src 'self'",
  "img-src 'self'",
  "font-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Sets the headers of an HTML page on `reply`, and returns its body. */
export function renderPage(reply: FastifyReply, viewName: string, data: object = {}): string {
  reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', CONTENT_SECURITY_POLICY)
    .header('referrer-policy', 'same-origin');
  return renderView(viewName, data);
}
