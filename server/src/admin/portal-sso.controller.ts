import { Body, Get, Post } from '@nestjs/common';
import { createTextSchema } from '@upwell/contract';
import * as z from 'zod/mini';
import { InputError, parseInput } from '../organizations/input-error.js';
import { SsoError, type SsoErrorCode } from '../sso/sso-error.js';
import { SsoSettingsService } from '../sso/sso-settings.service.js';
import { SsoSignInService } from '../sso/sso-sign-in.service.js';
import { PortalController } from './portal-controller.js';
import { CurrentPage, PortalPage } from './portal-page.js';

const MAX_SETTING_LENGTH = 1000;

const ssoFormSchema = z.object({
  issuer: createTextSchema({ min: 1, max: MAX_SETTING_LENGTH }),
  clientId: createTextSchema({ min: 1, max: MAX_SETTING_LENGTH }),
  clientSecret: createTextSchema({ min: 0, max: MAX_SETTING_LENGTH }),
  createsMembers: z.stringbool(),
});

const ERROR_FIELDS: Partial<Record<SsoErrorCode, string>> = {
  invalid_issuer: 'issuer',
  multi_tenant_issuer: 'issuer',
  secret_required: 'clientSecret',
};

function rethrowAsFormError(error: unknown): never {
  if (!(error instanceof SsoError)) throw error;
  throw new InputError({ [ERROR_FIELDS[error.code] ?? 'form']: error.message });
}

@PortalController('admin/sso')
export class PortalSsoController {
  constructor(
    private readonly ssoSettings: SsoSettingsService,
    private readonly ssoSignIn: SsoSignInService,
  ) {}

  @Get()
  async showSettings(@CurrentPage() page: PortalPage) {
    return page.renderView('sso', await this.ssoSettings.getSettings(page.orgId));
  }

  @Post()
  saveSettings(@CurrentPage() page: PortalPage, @Body() form: unknown) {
    return this.handleForm(page, async () => {
      await this.ssoSettings.saveSettings(page.orgId, parseInput(ssoFormSchema, form));
      return page.redirectTo('/admin/sso', 'sso_saved');
    });
  }

  @Post('test')
  startTestSignIn(@CurrentPage() page: PortalPage) {
    return this.handleForm(page, async () =>
      page.redirectToProvider(await this.ssoSignIn.startTestSignIn(page.admin)),
    );
  }

  @Post('enable')
  enableSso(@CurrentPage() page: PortalPage) {
    return this.handleForm(page, async () => {
      await this.ssoSettings.enableSso(page.orgId);
      return page.redirectTo('/admin/sso', 'sso_enabled');
    });
  }

  @Post('disable')
  async disableSso(@CurrentPage() page: PortalPage) {
    await this.ssoSettings.disableSso(page.orgId);
    return page.redirectTo('/admin/sso', 'sso_disabled');
  }

  private handleForm(page: PortalPage, submit: () => Promise<string>): Promise<string> {
    return page.handleForm(
      () => submit().catch(rethrowAsFormError),
      () => this.showSettings(page),
    );
  }
}
