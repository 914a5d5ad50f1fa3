import { Body, Controller, Ip, Post, Req, Res } from '@nestjs/common';
import {
  ApiError,
  type SendCodeRequest,
  sendCodeSchema,
  type SetPasswordRequest,
  setPasswordSchema,
  type SignInMethod,
  signInMethodSchema,
  type StartSignInRequest,
  startSignInSchema,
  type TokenRequest,
  tokenRequestSchema,
  type Tokens,
  tokensSchema,
} from '@upwell/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { PasswordCodesService } from '../auth/password-codes.service.js';
import { PasswordsService } from '../auth/passwords.service.js';
import { SessionsService } from '../auth/sessions.service.js';
import { getBearerToken } from '../auth/tokens.js';
import { Public, RespondsWith, RespondsWithNoContent } from '../http/decorators.js';
import { SsoSignInService } from '../sso/sso-sign-in.service.js';
import { RefreshCookie } from './refresh-cookie.js';

@Public()
@Controller('auth')
export class SignInController {
  constructor(
    private readonly sessions: SessionsService,
    private readonly passwords: PasswordsService,
    private readonly codes: PasswordCodesService,
    private readonly sso: SsoSignInService,
    private readonly cookie: RefreshCookie,
  ) {}

  @Post('start')
  @RespondsWith(signInMethodSchema)
  startSignIn(
    @Body({ schema: startSignInSchema }) body: StartSignInRequest,
    @Ip() ipAddress: string,
  ): Promise<SignInMethod> {
    return this.sso.startSignIn({ ...body, ipAddress });
  }

  @Post('code')
  @RespondsWithNoContent()
  requestCode(
    @Body({ schema: sendCodeSchema }) body: SendCodeRequest,
    @Ip() ipAddress: string,
  ): Promise<void> {
    return this.codes.requestCode({ ...body, ipAddress });
  }

  @Post('password')
  @RespondsWithNoContent()
  setPassword(
    @Body({ schema: setPasswordSchema }) body: SetPasswordRequest,
    @Ip() ipAddress: string,
  ): Promise<void> {
    return this.passwords.setPassword({ ...body, ipAddress });
  }

  @Post('token')
  @RespondsWith(tokensSchema)
  async issueTokens(
    @Body({ schema: tokenRequestSchema }) body: TokenRequest,
    @Req() request: FastifyRequest,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<Tokens> {
    const tokens = await this.exchangeGrant(body, request);
    if (!body.useCookie) return tokens;
    this.cookie.writeToken(reply, tokens.refreshToken);
    return { token: tokens.token, expiresIn: tokens.expiresIn };
  }

  /** Public, so that an expired access token or the cookie alone can end its session. */
  @Post('sign-out')
  @RespondsWithNoContent()
  async signOut(
    @Req() request: FastifyRequest,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<void> {
    const accessToken = getBearerToken(request.headers);
    if (accessToken) await this.sessions.endSessionByToken(accessToken);

    const refreshToken = this.cookie.readToken(request);
    if (refreshToken) {
      await this.sessions.endSessionByToken(refreshToken);
      this.cookie.clearToken(reply);
    }
  }

  private exchangeGrant(body: TokenRequest, request: FastifyRequest): Promise<Required<Tokens>> {
    switch (body.grant) {
      case 'password':
        return this.passwords.signIn({ ...body, ipAddress: request.ip });
      case 'sso':
        return this.sso.signIn(body);
      case 'refresh': {
        // Without `useCookie` the response holds the successor, so the cookie must not be accepted.
        const refreshToken = body.useCookie ? this.cookie.readToken(request) : body.refreshToken;
        if (!refreshToken) throw new ApiError('unauthenticated');
        return this.sessions.refreshSession(refreshToken);
      }
    }
  }
}
