import type { FastifyRequest } from 'fastify';
import type { Viewer } from '../access/viewer.js';

export interface PortalRequest extends FastifyRequest {
  /** Set by `AdminGuard`, so absent on the sign-in pages. */
  viewer?: Viewer;
  /** Set by `CsrfInterceptor`. */
  csrfToken: string;
}
