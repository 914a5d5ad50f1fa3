import type { Member } from '@upwell/contract';
import { randomUUID } from 'node:crypto';
import { LAST_ADMIN_ERROR } from '../organizations/member-rules.js';
import { buildSearchText } from '../search/search-text.js';
import { describeLineProblem, ImportError } from './import-error.js';
import type { MemberRow } from './member-file.js';

export interface StoredMember extends Member {
  isDeactivated: boolean;
  groupIds: string[];
}

export interface ImportGroup {
  id: string;
  name: string;
  searchText: string;
}

export interface StoredDirectory {
  members: StoredMember[];
  groups: ImportGroup[];
}

export interface MemberChange {
  lineNumber: number;
  /** Undefined for a new member. */
  before?: Member;
  after: Member;
  joinedGroups: ImportGroup[];
}

export interface ImportPlan {
  changes: MemberChange[];
  newGroups: ImportGroup[];
  unchangedCount: number;
  deactivatedCount: number;
}

export interface ImportSummary {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  /** Rows that are skipped because their member is deactivated. */
  deactivatedCount: number;
  newGroupCount: number;
}

/** Looks groups up by name, ignoring case and accents, and collects those that must be created. */
class GroupIndex {
  readonly newGroups: ImportGroup[] = [];
  private readonly groupsBySearchText: Map<string, ImportGroup>;

  constructor(storedGroups: ImportGroup[]) {
    this.groupsBySearchText = new Map(storedGroups.map(group => [group.searchText, group]));
  }

  resolveGroup(name: string): ImportGroup {
    const searchText = buildSearchText(name);
    let group = this.groupsBySearchText.get(searchText);
    if (!group) {
      group = { id: randomUUID(), name, searchText };
      this.groupsBySearchText.set(searchText, group);
      this.newGroups.push(group);
    }
    return group;
  }
}

function planChange(
  row: MemberRow,
  before: StoredMember | undefined,
  groupIndex: GroupIndex,
): MemberChange {
  const groups = new Set(row.groups.map(name => groupIndex.resolveGroup(name)));
  return {
    lineNumber: row.lineNumber,
    before,
    after: {
      id: before?.id ?? randomUUID(),
      email: row.email,
      displayName: row.name,
      role: row.role ?? before?.role ?? 'member',
    },
    joinedGroups: [...groups].filter(group => !before?.groupIds.includes(group.id)),
  };
}

function hasEffect({ before, after, joinedGroups }: MemberChange): boolean {
  return (
    before?.displayName !== after.displayName ||
    before.role !== after.role ||
    joinedGroups.length > 0
  );
}

function assertAdminRemains(members: StoredMember[], changes: MemberChange[]): void {
  if (changes.some(change => change.after.role === 'admin')) return;
  const activeAdmins = members.filter(member => member.role === 'admin' && !member.isDeactivated);
  const demotions = changes.filter(change => change.before?.role === 'admin');
  const lastDemotion = demotions.at(-1);
  if (lastDemotion && demotions.length === activeAdmins.length) {
    throw new ImportError([describeLineProblem(lastDemotion.lineNumber, LAST_ADMIN_ERROR)]);
  }
}

/** An import only adds and updates: it removes nobody from the organization or from a group. */
export function planImport(rows: MemberRow[], { members, groups }: StoredDirectory): ImportPlan {
  const membersByEmail = new Map(members.map(member => [member.email, member]));
  const groupIndex = new GroupIndex(groups);
  const activeRows = rows.filter(row => !membersByEmail.get(row.email)?.isDeactivated);
  const changes = activeRows
    .map(row => planChange(row, membersByEmail.get(row.email), groupIndex))
    .filter(hasEffect);
  assertAdminRemains(members, changes);
  return {
    changes,
    newGroups: groupIndex.newGroups,
    unchangedCount: activeRows.length - changes.length,
    deactivatedCount: rows.length - activeRows.length,
  };
}

export function summarizePlan({ changes, newGroups, ...counts }: ImportPlan): ImportSummary {
  const updatedCount = changes.filter(change => change.before).length;
  const addedCount = changes.length - updatedCount;
  return { addedCount, updatedCount, ...counts, newGroupCount: newGroups.length };
}
