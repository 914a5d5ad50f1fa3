import { SessionsService, type UpwellServer } from '@upwell/server';
import { DataSource } from 'typeorm';

export interface SampleRequest {
  /** Relative to the time of seeding. */
  hour: number;
  memberName: string;
  method: 'POST' | 'PUT';
  path: string;
  body?: object;
}

export interface OrganizationClient {
  /** Takes the name of a member or a group. */
  getId(name: string): string;
  sendRequest(request: SampleRequest): Promise<void>;
}

/** Calls the API at `serverUrl` as any member of the organization. */
export async function createOrganizationClient(
  app: UpwellServer['app'],
  serverUrl: string,
  orgId: string,
): Promise<OrganizationClient> {
  const rows = await app.get(DataSource).sql<{ id: string; name: string }[]>`
    SELECT id, display_name AS name FROM members WHERE org_id = ${orgId}
    UNION ALL SELECT id, name FROM groups WHERE org_id = ${orgId}`;

  function getId(name: string): string {
    const row = rows.find(candidate => candidate.name === name);
    if (!row) throw new Error(`No member or group is named ${name}`);
    return row.id;
  }

  async function sendRequest({ memberName, method, path, body }: SampleRequest): Promise<void> {
    // The clock jumps between requests, so an earlier token may have expired.
    const { token } = await app.get(SessionsService).createSession(getId(memberName));
    const response = await fetch(serverUrl + path, {
      method,
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  }

  return { getId, sendRequest };
}
