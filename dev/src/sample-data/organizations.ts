export const SAMPLE_PASSWORD = 'upwell-sample-password';

export interface SampleMember {
  displayName: string;
  email: string;
  role: 'member' | 'admin';
  groupNames: string[];
}

export interface SampleOrganization {
  name: string;
  description: string;
  domain: string;
  admin: SampleMember;
  members: SampleMember[];
  /** The members that the launcher prints. Every member has `SAMPLE_PASSWORD`. */
  logins: SampleMember[];
}

interface OrganizationOutline extends Pick<SampleOrganization, 'name' | 'description' | 'domain'> {
  /** Display names by group. First names are unique, since they make the addresses. */
  groups: Record<string, readonly string[]>;
  loginNames: [admin: string, ...others: string[]];
}

const LARKSPUR_GROUPS = {
  Engineering: [
    'Jonas Lind',
    'Wei Zhang',
    'Amara Diallo',
    'Tomás Herrera',
    'Ingrid Solberg',
    'Kenji Watanabe',
    'Fatima Rahman',
    'Luca Moretti',
    'Olga Petrova',
    'Samuel Adeyemi',
    'Hannah Becker',
    'Arjun Mehta',
    'Chloe Dubois',
    'Mateusz Nowak',
  ],
  Design: ['Priya Nair', 'Felix Brandt', 'Yuna Kim', 'Isabel Costa', 'Theo Walsh'],
  Product: ['Nadia Haddad', 'Daniel Novak', 'Grace Mwangi', 'Emil Sandberg', 'Rosa Jiménez'],
  Support: [
    'Maya Okafor',
    'Liam Byrne',
    'Sofia Rossi',
    'Yusuf Demir',
    'Mei Tan',
    'Pablo Ortega',
    'Anika Jansen',
    'Kofi Mensah',
    'Leila Karimi',
  ],
  Sales: [
    'Marcus Reid',
    'Camille Laurent',
    'Diego Alvarez',
    'Freya Nielsen',
    'Omar Farouk',
    'Julia Weiss',
    'Ravi Iyer',
  ],
  Operations: [
    'Ruth Goldberg',
    'Viktor Horvat',
    'Aisha Bello',
    'Noah Fischer',
    'Linh Nguyen',
    'Beatriz Lima',
    'Callum Fraser',
  ],
  'Team leads': [
    'Elena Vasquez',
    'Jonas Lind',
    'Felix Brandt',
    'Nadia Haddad',
    'Maya Okafor',
    'Marcus Reid',
    'Ruth Goldberg',
  ],
} as const;

export type LarkspurGroupName = keyof typeof LARKSPUR_GROUPS;
export type LarkspurMemberName = (typeof LARKSPUR_GROUPS)[LarkspurGroupName][number];

function buildEmail(displayName: string, domain: string): string {
  const asciiFirstName = displayName.normalize('NFD').replace(/\p{Mark}| .*/gu, '');
  return `${asciiFirstName.toLowerCase()}@${domain}`;
}

function buildOrganization({
  groups,
  loginNames,
  ...fields
}: OrganizationOutline): SampleOrganization {
  const buildMember = (displayName: string): SampleMember => ({
    displayName,
    email: buildEmail(displayName, fields.domain),
    role: displayName === loginNames[0] ? 'admin' : 'member',
    groupNames: Object.keys(groups).filter(name => groups[name]?.includes(displayName)),
  });
  const displayNames = new Set([...loginNames, ...Object.values(groups).flat()]);
  return {
    ...fields,
    admin: buildMember(loginNames[0]),
    members: [...displayNames].map(buildMember),
    logins: loginNames.map(buildMember),
  };
}

/** A maker of delivery-planning software. */
export const LARKSPUR = buildOrganization({
  name: 'Larkspur Logistics',
  description: 'sample questions',
  domain: 'larkspur.example',
  groups: LARKSPUR_GROUPS,
  loginNames: ['Maya Okafor', 'Jonas Lind', 'Priya Nair'],
});

export const BLUEBIRD = buildOrganization({
  name: 'Bluebird Studio',
  description: 'starts empty',
  domain: 'bluebird.example',
  groups: {},
  loginNames: ['Nora Quinn', 'Ben Castillo', 'Ada Lindqvist'],
});

export const TIDEWATER = buildOrganization({
  name: 'Tidewater Labs',
  description: 'single sign-on',
  domain: 'tidewater.example',
  groups: {},
  loginNames: ['Iris Moreau', 'Sam Whitlock'],
});

export const SAMPLE_ORGANIZATIONS = [LARKSPUR, BLUEBIRD, TIDEWATER];
