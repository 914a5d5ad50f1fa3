import { Controller, Get, HttpStatus, Req, Res } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { SSO_PROVIDER_CALLBACK_PATH } from '@upwell/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Settings } from '../core/settings.js';
import { Public } from '../http/decorators.js';
import { renderPage } from '../pages/render-page.js';
import { SsoCallbackService } from './sso-callback.service.js';

@Public()
@ApiExcludeController()
@Controller()
export class SsoCallbackController {
  constructor(
    private readonly settings: Settings,
    private readonly callbacks: SsoCallbackService,
  ) {}

  @Get(SSO_PROVIDER_CALLBACK_PATH)
  async handleCallback(@Req() request: FastifyRequest, @Res() reply: FastifyReply): Promise<void> {
    const { searchParams } = new URL(request.url, this.settings.publicUrl);
    const redirectUrl = await this.callbacks.handleCallback(searchParams);
    if (redirectUrl) return reply.redirect(redirectUrl, HttpStatus.SEE_OTHER);

    // Without a pending request, there is no verified redirect URI to report the failure to.
    return reply.status(HttpStatus.BAD_REQUEST).send(renderPage(reply, 'sso-expired'));
  }
}
