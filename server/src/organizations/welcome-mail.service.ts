import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Settings } from '../core/settings.js';
import { JobRunner } from '../jobs/job-runner.js';
import { Job } from '../jobs/job.js';
import { Mailer } from '../mail/mailer.js';
import { renderMail } from '../mail/render-mail.js';
import { MembershipService } from './membership.service.js';
import { OrganizationsService } from './organizations.service.js';

interface WelcomeMailPayload {
  orgId: string;
  memberId: string;
}

const welcomeMailJob = new Job<WelcomeMailPayload>('send_welcome_mail', { pool: 'mail' });

@Injectable()
export class WelcomeMailService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly settings: Settings,
    private readonly mailer: Mailer,
    private readonly jobRunner: JobRunner,
    private readonly organizations: OrganizationsService,
    private readonly membership: MembershipService,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerHandler(welcomeMailJob, payload => this.sendWelcomeMail(payload));
  }

  async enqueueWelcomeMail(orgId: string, memberId: string): Promise<void> {
    await this.membership.getMember(orgId, memberId);
    await welcomeMailJob.enqueue(this.dataSource.manager, [{ orgId, memberId }]);
  }

  private async sendWelcomeMail({ orgId, memberId }: WelcomeMailPayload): Promise<void> {
    const { email, deactivatedAt } = await this.membership.getMember(orgId, memberId);
    if (deactivatedAt) return;
    const organization = await this.organizations.getOrganization(orgId);
    const content = renderMail({
      subject: `Join ${organization.name} on Upwell`,
      lead: organization.name,
      heading: 'Welcome to Upwell',
      paragraphs: [
        'Ask your team a question, named or anonymous. Colleagues answer and vote, and the best answers rise.',
        organization.ssoEnabled
          ? `To sign in, enter ${email} and continue with your company account.`
          : `To sign in, enter ${email} and choose to set a password. We will email you a code to confirm that it is you.`,
      ],
      action: { label: 'Open Upwell', url: this.settings.webAppUrl },
      footer: 'An admin of your organization added you to Upwell.',
    });
    await this.mailer.sendMail({ to: email, ...content });
  }
}
