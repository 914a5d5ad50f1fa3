import { Body, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { ApiError, emailSchema, opaqueStringSchema, type Tokens } from '@upwell/contract';
import * as z from 'zod/mini';
import { PasswordsService } from '../auth/passwords.service.js';
import { Settings } from '../core/settings.js';
import { InputError, parseInput } from '../organizations/input-error.js';
import { SsoSignInService } from '../sso/sso-sign-in.service.js';
import { PublicPortalController } from './portal-controller.js';
import { PortalCookies } from './portal-cookies.js';
import { CurrentPage, PortalPage } from './portal-page.js';

const signInFormSchema = z.object({ email: emailSchema, password: z.optional(opaqueStringSchema) });
const ssoResponseSchema = z.object({ state: opaqueStringSchema, code: opaqueStringSchema });

function rethrowAsFormError(error: unknown): never {
  const isRefusal =
    error instanceof ApiError && ['unauthenticated', 'admin_only'].includes(error.code);
  throw isRefusal ? new InputError({ form: error.message }) : error;
}

@PublicPortalController('admin')
export class PortalSignInController {
  constructor(
    private readonly settings: Settings,
    private readonly passwords: PasswordsService,
    private readonly sso: SsoSignInService,
    private readonly cookies: PortalCookies,
  ) {}

  @Get('sign-in')
  showSignIn(@CurrentPage() page: PortalPage) {
    return this.renderForm(page);
  }

  /** As in the app, the address comes first, and its domain decides between SSO and a password. */
  @Post('sign-in')
  @HttpCode(HttpStatus.OK)
  submitSignIn(@CurrentPage() page: PortalPage, @Body() form: unknown) {
    return this.handleAttempt(page, async () => {
      const { email, password } = parseInput(signInFormSchema, form);
      const account = { email, ipAddress: page.request.ip };
      if (password) {
        return this.enterPortal(
          page,
          await this.passwords.signInToPortal({ ...account, password }),
        );
      }

      const ssoRequest = await this.sso.startPortalSignIn(account);
      if (!ssoRequest) return this.renderForm(page, { needsPassword: true });
      this.cookies.writeCookie(page.reply, 'sso', `${ssoRequest.state}.${ssoRequest.codeVerifier}`);
      return page.redirectToProvider(ssoRequest.authUrl);
    });
  }

  @Get('sso/callback')
  completeSsoSignIn(@CurrentPage() page: PortalPage, @Query() query: unknown) {
    const [state, codeVerifier] = this.cookies.readCookie(page.request, 'sso')?.split('.') ?? [];
    this.cookies.clearCookie(page.reply, 'sso');
    return this.handleAttempt(page, async () => {
      const { data } = ssoResponseSchema.safeParse(query);
      if (!data || data.state !== state || !codeVerifier) throw new ApiError('unauthenticated');
      const tokens = await this.sso.signInToPortal({ code: data.code, codeVerifier });
      return this.enterPortal(page, tokens);
    });
  }

  private handleAttempt(page: PortalPage, attemptSignIn: () => Promise<string>): Promise<string> {
    return page.handleForm(
      () => attemptSignIn().catch(rethrowAsFormError),
      () => this.renderForm(page),
    );
  }

  private renderForm(page: PortalPage, { needsPassword = false } = {}): string {
    return page.renderView('sign-in', { needsPassword, webAppUrl: this.settings.webAppUrl });
  }

  private enterPortal(page: PortalPage, { token }: Tokens): string {
    this.cookies.writeCookie(page.reply, 'session', token);
    return page.redirectTo('/admin/members');
  }
}
