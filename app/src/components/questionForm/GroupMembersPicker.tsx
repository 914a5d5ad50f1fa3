import type { AudienceSelection, GroupSummary } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { CheckboxRow, IconTile } from '../common';
import { GroupSheet } from '../questions/GroupSheet';
import {
  includesItem,
  isGroupMemberInvited,
  toggleGroup,
  toggleGroupMember,
} from './audienceSelection';
import { MemberOption } from './MemberOption';

interface GroupMembersPickerProps {
  group: GroupSummary;
  selection: AudienceSelection;
  onChange: (selection: AudienceSelection) => void;
  onClose: () => void;
}

export function GroupMembersPicker({
  group,
  selection,
  onChange,
  onClose,
}: GroupMembersPickerProps) {
  const { t } = useTranslation('questionForm');
  const isGroupSelected = includesItem(selection.groups, group);

  return (
    <GroupSheet
      group={group}
      onClose={onClose}
      renderMember={member => (
        <MemberOption
          member={member}
          isChecked={isGroupMemberInvited(selection, group, member)}
          onToggle={() => onChange(toggleGroupMember(selection, group, member))}
        />
      )}
    >
      <CheckboxRow
        title={t('audience.inviteGroup')}
        subtitle={t(isGroupSelected ? 'audience.leaveOutHint' : 'audience.pickPeopleHint')}
        leading={<IconTile icon="account-group" />}
        isChecked={isGroupSelected}
        onToggle={() => onChange(toggleGroup(selection, group))}
      />
    </GroupSheet>
  );
}
