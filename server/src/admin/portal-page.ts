import { createParamDecorator, HttpStatus } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import * as z from 'zod/mini';
import type { Viewer } from '../access/viewer.js';
import { InputError } from '../organizations/input-error.js';
import { renderPage } from '../pages/render-page.js';
import { type NoticeKey, NOTICES } from './notices.js';
import type { PortalRequest } from './portal-request.js';
import { viewHelpers } from './view-helpers.js';

const noticeQuerySchema = z.object({ notice: z.enum(Object.keys(NOTICES) as NoticeKey[]) });
const formValuesSchema = z.catch(z.record(z.string(), z.string()), {});

/** Builds the response to one portal request. Handlers return what its methods return. */
export class PortalPage {
  private fieldErrors: Record<string, string> = {};

  constructor(
    readonly request: PortalRequest,
    readonly reply: FastifyReply,
  ) {}

  get admin(): Viewer {
    if (!this.request.viewer)
      throw new Error('request.viewer is not set: the route lacks AdminGuard');
    return this.request.viewer;
  }

  get orgId(): string {
    return this.admin.orgId;
  }

  renderView(viewName: string, data: object = {}): string {
    const { body, query, csrfToken } = this.request;
    const noticeKey = noticeQuerySchema.safeParse(query).data?.notice;
    return renderPage(this.reply, `admin/${viewName}`, {
      ...viewHelpers,
      csrfToken,
      notice: noticeKey && NOTICES[noticeKey],
      submittedValues: formValuesSchema.parse(body),
      fieldErrors: this.fieldErrors,
      ...data,
    });
  }

  redirectTo(path: string, notice?: NoticeKey, query: Record<string, string> = {}): string {
    const search = new URLSearchParams({ ...query, ...(notice && { notice }) });
    this.reply
      .status(HttpStatus.SEE_OTHER)
      .header('location', search.size > 0 ? `${path}?${search}` : path);
    return '';
  }

  /** Uses a refresh, because `form-action 'self'` blocks a form's redirect to another origin. */
  redirectToProvider(authUrl: string): string {
    this.reply.status(HttpStatus.OK).header('refresh', `0; url=${authUrl}`);
    return this.renderView('provider-redirect', { authUrl });
  }

  /** If `submit` refuses its input, shows the form again with the errors and the typed values. */
  async handleForm(
    submit: () => Promise<string>,
    renderForm: () => string | Promise<string>,
  ): Promise<string> {
    try {
      return await submit();
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      this.fieldErrors = error.fieldErrors;
      this.reply.status(HttpStatus.BAD_REQUEST);
      return renderForm();
    }
  }
}

export const CurrentPage = createParamDecorator((_data, context) => {
  const http = context.switchToHttp();
  return new PortalPage(http.getRequest(), http.getResponse());
});
