import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { SessionsService } from '../auth/sessions.service.js';
import { Settings } from '../core/settings.js';
import { OrganizationEntity } from '../database/entities/organization.entity.js';
import { SsoApprovedIssuerEntity } from '../database/entities/sso-approved-issuer.entity.js';
import { SsoConnectionEntity } from '../database/entities/sso-connection.entity.js';
import { lockOrganization } from '../organizations/organization-queries.js';
import { ClientSecretCipher } from './client-secret-cipher.js';
import { normalizeIssuer } from './issuers.js';
import { isIssuerApproved, isSsoEnabled } from './sso-connections.js';
import { getSsoErrorMessage, SsoError } from './sso-error.js';
import { getProviderRedirectUri } from './sso-urls.js';

export interface SsoSettingsInput {
  issuer: string;
  clientId: string;
  /** If empty, the stored secret is kept. A new `issuer` or `clientId` requires it. */
  clientSecret?: string;
  /** Whether a first sign-in from one of the organization's domains creates the member. */
  createsMembers: boolean;
}

export interface SsoSettings {
  isEnabled: boolean;
  /** To be registered at the provider. */
  redirectUri: string;
  connection: {
    issuer: string;
    clientId: string;
    createsMembers: boolean;
    isIssuerApproved: boolean;
    hasPassedTest: boolean;
    /** Why the last test sign-in failed, in the admin's words. */
    testFailure: string | null;
  } | null;
}

/** For the admin portal and the operator's commands. Refusals are `SsoError`s. */
@Injectable()
export class SsoSettingsService {
  constructor(
    private readonly settings: Settings,
    private readonly dataSource: DataSource,
    private readonly cipher: ClientSecretCipher,
    private readonly sessions: SessionsService,
  ) {}

  async getSettings(orgId: string): Promise<SsoSettings> {
    const { manager } = this.dataSource;
    const connection = await manager.findOneBy(SsoConnectionEntity, { orgId });
    const testResult = connection?.testResult;
    return {
      isEnabled: await isSsoEnabled(manager, orgId),
      redirectUri: getProviderRedirectUri(this.settings),
      connection: connection && {
        issuer: connection.issuer,
        clientId: connection.clientId,
        createsMembers: connection.createsMembers,
        isIssuerApproved: await isIssuerApproved(manager, connection),
        hasPassedTest: testResult === 'passed',
        testFailure: testResult && testResult !== 'passed' ? getSsoErrorMessage(testResult) : null,
      },
    };
  }

  /** New credentials need a new test sign-in, so they are refused while SSO is on. */
  async saveSettings(orgId: string, input: SsoSettingsInput): Promise<void> {
    const { clientId, clientSecret, createsMembers } = input;
    const issuer = normalizeIssuer(input.issuer, this.settings.publicUrl);

    await this.dataSource.transaction(async manager => {
      await lockOrganization(manager, orgId);
      const isSameClient = await manager.existsBy(SsoConnectionEntity, { orgId, issuer, clientId });
      if (isSameClient && !clientSecret) {
        await manager.update(SsoConnectionEntity, { orgId }, { createsMembers });
        return;
      }
      if (await isSsoEnabled(manager, orgId)) throw new SsoError('sso_enabled');
      if (!clientSecret) throw new SsoError('secret_required');

      await manager.delete(SsoConnectionEntity, { orgId });
      await manager.insert(SsoConnectionEntity, {
        orgId,
        issuer,
        clientId,
        encryptedClientSecret: await this.cipher.encryptSecret(clientSecret),
        createsMembers,
      });
    });
  }

  /** For the operator only. An approval holds for one organization. */
  async approveIssuer(orgId: string, issuer: string): Promise<void> {
    await this.dataSource.manager.save(SsoApprovedIssuerEntity, {
      orgId,
      issuer: normalizeIssuer(issuer, this.settings.publicUrl),
    });
  }

  /** A passed test implies an approved issuer, since no other issuer is ever contacted. */
  enableSso(orgId: string): Promise<void> {
    return this.dataSource.transaction(async manager => {
      await lockOrganization(manager, orgId);
      if (!(await manager.existsBy(SsoConnectionEntity, { orgId, testResult: 'passed' }))) {
        throw new SsoError('test_required');
      }
      await manager.update(OrganizationEntity, orgId, { ssoEnabled: true });
      await this.sessions.limitToSsoLifetime(manager, orgId);
    });
  }

  async disableSso(orgId: string): Promise<void> {
    await this.dataSource.manager.update(OrganizationEntity, orgId, { ssoEnabled: false });
  }
}
