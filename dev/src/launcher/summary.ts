import { SAMPLE_ORGANIZATIONS, SAMPLE_PASSWORD } from '../sample-data/organizations.js';
import { type DevOptions, getLocalUrl, getPublicUrl } from './options.js';

function formatLogins(): string[] {
  return SAMPLE_ORGANIZATIONS.flatMap(({ name, description, logins }) => [
    `  ${name} (${description})`,
    ...logins.map(({ email, role }) => `    ${email}${role === 'admin' ? ' (admin)' : ''}`),
  ]);
}

export function formatSummary(options: DevOptions): string {
  const { lanAddress, ports } = options;
  return [
    '',
    `Upwell is running. Open ${getLocalUrl(options, 'app')}`,
    '',
    ...(lanAddress ? [`  Expo Go       exp://${lanAddress}:${ports.app}`] : []),
    `  Mailbox       ${getLocalUrl(options, 'mailbox')}`,
    `  Admin portal  ${getPublicUrl(options, 'api')}/admin`,
    `  API           ${getPublicUrl(options, 'api')}/openapi.json`,
    '',
    `Test logins, with the password ${SAMPLE_PASSWORD}`,
    ...formatLogins(),
    '',
    'Press Ctrl-C to stop.',
    '',
  ].join('\n');
}
