/** The settings that the development server and the seeding server have in common. */
export const SHARED_SERVER_ENVIRONMENT = {
  MAIL_FROM: 'Upwell <upwell@example.com>',
  SECRET_KEY: 'a-secret-key-for-development-only',
};
