// What the dev entry point, the tests and the benchmarks use.
export { type Clock, systemClock } from './core/clock.js';
export { parseSettings, type Settings } from './core/settings.js';
export { createServer, type UpwellServer } from './create-server.js';
export { openDatabase } from './database/open-database.js';
export type { Mailer, MailMessage } from './mail/mailer.js';
export { createSmtpMailer } from './mail/smtp-mailer.js';
export { MemberImportService } from './member-import/member-import.service.js';
export { GroupsService } from './organizations/groups.service.js';
export { MembershipService } from './organizations/membership.service.js';
export { OrganizationsService } from './organizations/organizations.service.js';
export { buildSearchText } from './search/search-text.js';
export { admitToOpenQuestions } from './access/organization-audience.js';
export { SessionsService } from './auth/sessions.service.js';
export { hashPassword } from './auth/password-hash.js';
export { SsoSettingsService } from './sso/sso-settings.service.js';
export { SsoSignInService } from './sso/sso-sign-in.service.js';
export { getProviderRedirectUri } from './sso/sso-urls.js';
export { selectQuickVoteBatch } from './quick-vote/select-batch.js';
