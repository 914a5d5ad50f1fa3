import { admitToOpenQuestions, buildSearchText, SessionsService } from '@upwell/server';
import { randomBytes } from 'node:crypto';
import { createHttpClient } from './http-client.js';

/** A new organization with a unique domain, so that tests on one server do not see each other. */
export async function createOrganization(server, name = 'Example Company') {
  const { dataSource, clock } = server;
  const domain = `${randomBytes(4).toString('hex')}.example.com`;
  const [{ id: orgId }] = await dataSource.sql`
    INSERT INTO organizations (name, created_at) VALUES (${name}, ${clock.now()}) RETURNING id`;
  await dataSource.sql`INSERT INTO organization_domains VALUES (${domain}, ${orgId})`;
  let memberCount = 0;

  /** Resolves to a signed-in HTTP client that also has the member's fields. */
  async function addMember(displayName, { role = 'member', localPart } = {}) {
    const email = `${localPart ?? `member${++memberCount}`}@${domain}`;
    const searchText = buildSearchText(displayName, email);
    const [{ id }] = await dataSource.sql`
      INSERT INTO members (org_id, display_name, email, search_text, role, created_at)
      VALUES (${orgId}, ${displayName}, ${email}, ${searchText}, ${role}, ${clock.now()})
      RETURNING id`;
    await admitToOpenQuestions(dataSource.manager, { orgId, memberCount: 1, now: clock.now() });
    const tokens = await server.app.get(SessionsService).createSession(id);
    return {
      id,
      orgId,
      displayName,
      email,
      ...tokens,
      ...createHttpClient(server.url, tokens.token),
    };
  }

  function addMembers(count) {
    return Promise.all(
      Array.from({ length: count }, (_, index) => addMember(`Member ${index + 1}`)),
    );
  }

  async function addGroup(groupName, members) {
    const [{ id }] = await dataSource.sql`
      INSERT INTO groups (org_id, name, search_text)
      VALUES (${orgId}, ${groupName}, ${buildSearchText(groupName)}) RETURNING id`;
    for (const member of members) {
      await dataSource.sql`INSERT INTO group_members VALUES (${id}, ${member.id}, ${orgId})`;
    }
    return { id, name: groupName };
  }

  return { id: orgId, name, domain, addMember, addMembers, addGroup };
}

/** Four members and an admin, and an outsider in a second organization. */
export async function createStandardFixture(server) {
  const organization = await createOrganization(server);
  const otherOrganization = await createOrganization(server, 'Other Company');
  const [alice, bob, carol, dave, admin, outsider] = await Promise.all([
    organization.addMember('Alice Archer'),
    organization.addMember('Bob Baker'),
    organization.addMember('Carol Chen'),
    organization.addMember('Dave Diaz'),
    organization.addMember('Erin Evans', { role: 'admin' }),
    otherOrganization.addMember('Oscar Olsen', { role: 'admin' }),
  ]);
  return { organization, otherOrganization, alice, bob, carol, dave, admin, outsider };
}
