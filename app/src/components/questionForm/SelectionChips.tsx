import { type AudienceSelection, isolateText, type MemberSummary } from '@upwell/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, RemovableChip } from '../common';
import { isSelectionEmpty, toggleGroup, toggleMember } from './audienceSelection';

const MEMBER_CHIP_PAGE_SIZE = 20;

interface SelectionChipsProps {
  selection: AudienceSelection;
  onChange: (selection: AudienceSelection) => void;
}

function getMemberLabel(member: MemberSummary, members: MemberSummary[]): string {
  const hasNamesake = members.some(
    other => other.id !== member.id && other.displayName === member.displayName,
  );
  return hasNamesake ? `${isolateText(member.displayName)} (${member.email})` : member.displayName;
}

export function SelectionChips({ selection, onChange }: SelectionChipsProps) {
  const { t } = useTranslation('questionForm');
  const [memberLimit, setMemberLimit] = useState(MEMBER_CHIP_PAGE_SIZE);
  const { groups, members, excludedIds } = selection;

  return (
    <View className="min-h-target flex-row flex-wrap content-center items-center gap-x-2">
      {isSelectionEmpty(selection) && (
        <AppText variant="caption" color="muted">
          {t('audience.nobodyChosen')}
        </AppText>
      )}
      {groups.map(group => (
        <RemovableChip
          key={group.id}
          label={group.name}
          onRemove={() => onChange(toggleGroup(selection, group))}
        />
      ))}
      {members.slice(0, memberLimit).map(member => (
        <RemovableChip
          key={member.id}
          label={getMemberLabel(member, members)}
          onRemove={() => onChange(toggleMember(selection, member))}
        />
      ))}
      {excludedIds.length > 0 && (
        <RemovableChip
          label={t('audience.leftOutCount', { count: excludedIds.length })}
          onRemove={() => onChange({ ...selection, excludedIds: [] })}
        />
      )}
      {members.length > memberLimit && (
        <Button
          label={t('audience.morePeople', { amount: members.length - memberLimit })}
          variant="text"
          size="small"
          onPress={() => setMemberLimit(memberLimit + MEMBER_CHIP_PAGE_SIZE)}
        />
      )}
    </View>
  );
}
