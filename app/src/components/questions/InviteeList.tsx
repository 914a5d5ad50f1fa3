import type { AudienceSelection, GroupSummary, MemberSummary } from '@upwell/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sizes } from '../../theme/tokens';
import { Avatar, Icon, IconTile, ListRow, Pill, Touchable, VirtualList } from '../common';
import { isGroupMemberInvited } from '../questionForm/audienceSelection';
import { formatPeopleCount } from './formatPeopleCount';
import { GroupSheet } from './GroupSheet';

const CONTENT_STYLE = { paddingHorizontal: sizes.gutter, paddingBottom: sizes.gutter };

interface InviteeRowProps {
  member: MemberSummary;
  isInvited: boolean;
}

function InviteeRow({ member, isInvited }: InviteeRowProps) {
  const { t } = useTranslation('questions');
  return (
    <ListRow
      title={member.displayName}
      subtitle={member.email}
      leading={<Avatar name={member.displayName} size={40} />}
      trailing={!isInvited && <Pill tone="warning" label={t('group.leftOut')} />}
    />
  );
}

interface InviteeListProps {
  selection: AudienceSelection;
}

export function InviteeList({ selection }: InviteeListProps) {
  const [openGroup, setOpenGroup] = useState<GroupSummary>();
  const entries = [...selection.groups, ...selection.members];

  function renderEntry(item: GroupSummary | MemberSummary) {
    if ('email' in item) return <InviteeRow member={item} isInvited />;
    return (
      <Touchable onPress={() => setOpenGroup(item)} className="rounded-2xl">
        <ListRow
          title={item.name}
          subtitle={formatPeopleCount(item.memberCount)}
          leading={<IconTile icon="account-group" />}
          trailing={<Icon name="chevron-right" />}
        />
      </Touchable>
    );
  }

  return (
    <>
      <VirtualList
        data={entries}
        keyExtractor={entry => entry.id}
        renderItem={({ item, index }) => (
          <View
            className={`bg-surface ${index === 0 ? 'rounded-t-2xl pt-1' : ''} ${index === entries.length - 1 ? 'rounded-b-2xl pb-1' : ''}`}
          >
            {renderEntry(item)}
          </View>
        )}
        contentContainerStyle={CONTENT_STYLE}
      />
      {openGroup && (
        <GroupSheet
          group={openGroup}
          renderMember={member => (
            <InviteeRow
              member={member}
              isInvited={isGroupMemberInvited(selection, openGroup, member)}
            />
          )}
          onClose={() => setOpenGroup(undefined)}
        />
      )}
    </>
  );
}
