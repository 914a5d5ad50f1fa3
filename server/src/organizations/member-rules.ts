export const LAST_ADMIN_ERROR =
  'The organization needs at least one admin. Make someone else an admin first';

/** Returns the error message if `email` is outside `domains`. */
export function findDomainError(email: string, domains: string[]): string | undefined {
  const suffixes = domains.map(domain => `@${domain}`);
  if (suffixes.some(suffix => email.endsWith(suffix))) return undefined;
  return `Use an address that ends in ${suffixes.join(' or ')}`;
}
