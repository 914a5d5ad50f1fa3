import type { Role } from '@upwell/contract';

/** The authenticated member behind a request or socket. */
export interface Viewer {
  id: string;
  orgId: string;
  role: Role;
  sessionId: string;
  tokenExpiresAt: Date;
}

/** The part of a viewer that access to content depends on. */
export type ContentViewer = Pick<Viewer, 'id' | 'orgId'>;
