import { OrganizationsService } from '@upwell/server';
import { expect } from 'vitest';
import { test as standardTest } from '../support/standard-test.js';

const test = standardTest.extend('organizations', ({ server }) =>
  server.app.get(OrganizationsService),
);

test('normalizes the domain and the address of a new organization', async ({ organizations }) => {
  const { organization, admin } = await organizations.createOrganization({
    name: 'Acme',
    domain: ' ACME.example ',
    admin: 'Ana@Acme.Example',
  });

  expect(admin).toMatchObject({ email: 'ana@acme.example', displayName: 'ana', role: 'admin' });
  expect(await organizations.listDomains(organization.id)).toEqual(['acme.example']);
});

test('refuses a first admin outside the domain', async ({ organizations }) => {
  const input = { name: 'Beta', domain: 'beta.example', admin: 'ana@notbeta.example' };

  await expect(organizations.createOrganization(input)).rejects.toThrow('ends in @beta.example');
});

test('creates nothing if the domain is taken', async ({
  server,
  organizations,
  admin,
  organization,
}) => {
  const input = { name: 'Duplicate', domain: organization.domain, admin: admin.email };

  await expect(organizations.createOrganization(input)).rejects.toThrow('already belongs');

  expect(await server.dataSource.sql`SELECT FROM organizations WHERE name = 'Duplicate'`).toEqual(
    [],
  );
});

test.for(['', 'example', '@example.com', 'https://example.com', 'exa mple.com'])(
  'refuses the domain "%s"',
  async (domain, { organizations, organization }) => {
    await expect(organizations.addDomain(organization.id, domain)).rejects.toThrow('not valid');
  },
);
