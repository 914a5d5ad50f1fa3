import { SsoIdentitiesService, SsoSettingsService, type UpwellServer } from '@upwell/server';
import { DataSource } from 'typeorm';
import { enableLocalSso } from '../identity-provider/enable-local-sso.js';
import { SAMPLE_PASSWORD, TIDEWATER } from './organizations.js';

/** Runs on each start and not once with the seed, because `issuer` depends on launcher options. */
export async function connectSampleSso(app: UpwellServer['app'], issuer: string): Promise<void> {
  const [admin] = await app.get(DataSource).sql<{ id: string; orgId: string; email: string }[]>`
    SELECT id, org_id AS "orgId", email FROM members WHERE email = ${TIDEWATER.admin.email}`;
  if (!admin) return;

  const settings = app.get(SsoSettingsService);
  const { connection } = await settings.getSettings(admin.orgId);
  if (connection?.issuer === issuer && connection.hasPassedTest) return;

  await settings.disableSso(admin.orgId);
  await app.get(SsoIdentitiesService).unlinkOrganization(admin.orgId);
  await enableLocalSso(app, { issuer, admin, password: SAMPLE_PASSWORD });
}
