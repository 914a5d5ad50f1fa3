import type { AudienceSelection, GroupSummary, MemberSummary } from '@upwell/contract';

interface Identified {
  id: string;
}

export const EMPTY_SELECTION: AudienceSelection = { groups: [], members: [], excludedIds: [] };

export function includesItem(items: Identified[], item: Identified): boolean {
  return items.some(({ id }) => id === item.id);
}

function removeItem<Item extends Identified>(items: Item[], item: Item): Item[] {
  return items.filter(({ id }) => id !== item.id);
}

function toggleItem<Item extends Identified>(items: Item[], item: Item): Item[] {
  return includesItem(items, item) ? removeItem(items, item) : [...items, item];
}

export function isSelectionEmpty({ groups, members }: AudienceSelection): boolean {
  return groups.length === 0 && members.length === 0;
}

export function toggleGroup(selection: AudienceSelection, group: GroupSummary): AudienceSelection {
  const groups = toggleItem(selection.groups, group);
  return { ...selection, groups, excludedIds: groups.length > 0 ? selection.excludedIds : [] };
}

/** Adds or removes a person chosen by name, who is invited whatever `excludedIds` holds. */
export function toggleMember(
  selection: AudienceSelection,
  member: MemberSummary,
): AudienceSelection {
  return {
    ...selection,
    members: toggleItem(selection.members, member),
    excludedIds: selection.excludedIds.filter(id => id !== member.id),
  };
}

export function isGroupMemberInvited(
  selection: AudienceSelection,
  group: GroupSummary,
  member: MemberSummary,
): boolean {
  if (includesItem(selection.members, member)) return true;
  return includesItem(selection.groups, group) && !selection.excludedIds.includes(member.id);
}

export function toggleGroupMember(
  selection: AudienceSelection,
  group: GroupSummary,
  member: MemberSummary,
): AudienceSelection {
  if (!includesItem(selection.groups, group)) return toggleMember(selection, member);
  const otherExcludedIds = selection.excludedIds.filter(id => id !== member.id);
  return {
    ...selection,
    members: removeItem(selection.members, member),
    excludedIds: isGroupMemberInvited(selection, group, member)
      ? [...otherExcludedIds, member.id]
      : otherExcludedIds,
  };
}
