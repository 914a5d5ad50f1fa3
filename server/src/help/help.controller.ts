import { Controller, Get, Res } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { Public } from '../http/decorators.js';
import { renderPage } from '../pages/render-page.js';

@Public()
@ApiExcludeController()
@Controller('help')
export class HelpController {
  @Get()
  showEnglishHelp(@Res({ passthrough: true }) reply: FastifyReply): string {
    return renderPage(reply, 'help/en');
  }

  @Get('es')
  showSpanishHelp(@Res({ passthrough: true }) reply: FastifyReply): string {
    return renderPage(reply, 'help/es');
  }
}
