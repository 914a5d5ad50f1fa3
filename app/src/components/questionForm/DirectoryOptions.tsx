import type { AudienceSelection, GroupSummary } from '@upwell/contract';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useApiQuery } from '../../hooks/data';
import { translateError } from '../../i18n';
import type { Api } from '../../services/api/api';
import { Card, LoadingState, Notice } from '../common';
import { includesItem, toggleGroup, toggleMember } from './audienceSelection';
import { GroupMembersPicker } from './GroupMembersPicker';
import { GroupOption } from './GroupOption';
import { MemberOption } from './MemberOption';

interface DirectoryOptionsProps {
  searchText: string;
  selection: AudienceSelection;
  onChange: (selection: AudienceSelection) => void;
}

/** The matches of `searchText`. Without it, the viewer's own groups and the chosen ones. */
export function DirectoryOptions({ searchText, selection, onChange }: DirectoryOptionsProps) {
  const { t } = useTranslation('questionForm');
  const [openGroup, setOpenGroup] = useState<GroupSummary>();
  const { data, failure, isLoading, refetch } = useApiQuery(
    useCallback((api: Api) => api.searchDirectory({ q: searchText || undefined }), [searchText]),
    { keepPreviousData: true },
  );

  const { groups: foundGroups = [], members = [] } = data ?? {};
  const otherChosenGroups = selection.groups.filter(group => !includesItem(foundGroups, group));
  const groups = searchText ? foundGroups : [...foundGroups, ...otherChosenGroups];
  const isEmpty = groups.length === 0 && members.length === 0;

  function showGroup(group: GroupSummary) {
    Keyboard.dismiss();
    setOpenGroup(group);
  }

  return (
    <>
      {failure && (
        <Notice
          icon="alert-circle-outline"
          tone="warning"
          title={t('audience.searchFailed')}
          message={translateError(failure.code)}
          onPress={refetch}
        />
      )}
      {isEmpty && isLoading && <LoadingState cardCount={1} />}
      {isEmpty && !isLoading && !failure && (
        <Notice
          icon="magnify"
          tone="neutral"
          message={t(searchText ? 'audience.noMatches' : 'audience.searchHint')}
        />
      )}
      {!isEmpty && (
        <Card aria-busy={isLoading} className="py-1">
          {groups.map(group => (
            <GroupOption
              key={group.id}
              group={group}
              isChecked={includesItem(selection.groups, group)}
              onToggle={() => onChange(toggleGroup(selection, group))}
              onOpen={() => showGroup(group)}
            />
          ))}
          {members.map(member => (
            <MemberOption
              key={member.id}
              member={member}
              isChecked={includesItem(selection.members, member)}
              onToggle={() => onChange(toggleMember(selection, member))}
            />
          ))}
        </Card>
      )}
      {openGroup && (
        <GroupMembersPicker
          group={openGroup}
          selection={selection}
          onChange={onChange}
          onClose={() => setOpenGroup(undefined)}
        />
      )}
    </>
  );
}
