import {
  hashPassword,
  MemberImportService,
  OrganizationsService,
  type UpwellServer,
} from '@upwell/server';
import { DataSource } from 'typeorm';
import { SAMPLE_PASSWORD, type SampleMember, type SampleOrganization } from './organizations.js';

function buildMemberCsv(members: SampleMember[]): Buffer {
  const rows = members.map(({ email, displayName, role, groupNames }) =>
    [email, displayName, role, groupNames.join('|')].join(','),
  );
  return Buffer.from(['email,name,role,groups', ...rows].join('\n'));
}

/** Creates the organization with its members, groups and passwords. Resolves to its id. */
export async function seedOrganization(
  app: UpwellServer['app'],
  { name, domain, admin, members }: SampleOrganization,
): Promise<string> {
  const { organization } = await app
    .get(OrganizationsService)
    .createOrganization({ name, domain, admin: admin.email });
  await app.get(MemberImportService).importMembers(organization.id, buildMemberCsv(members));
  await app.get(DataSource).sql`
    UPDATE members SET password_hash = ${await hashPassword(SAMPLE_PASSWORD)}
    WHERE org_id = ${organization.id}`;
  return organization.id;
}
