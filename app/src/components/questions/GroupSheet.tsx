import type { GroupSummary, MemberSummary } from '@upwell/contract';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGroupMemberList } from '../../hooks/data';
import { AppText, Button, EmptyState, ErrorState, ListFooter, Overlay, UserText } from '../common';
import { formatPeopleCount } from './formatPeopleCount';

interface GroupSheetProps {
  group: GroupSummary;
  /** A row above the members. */
  children?: ReactNode;
  renderMember: (member: MemberSummary) => ReactNode;
  onClose: () => void;
}

export function GroupSheet({ group, children, renderMember, onClose }: GroupSheetProps) {
  const { t } = useTranslation('questions');
  const list = useGroupMemberList(group.id);
  const isLoading = list.isLoading || list.isLoadingMore;
  const hasPageError = list.loadMoreFailure !== undefined;

  const header = (
    <View className="flex-row items-center gap-3 border-b border-border px-5 pb-3">
      <View className="flex-1 items-start">
        <UserText role="heading" variant="heading" numberOfLines={2}>
          {group.name}
        </UserText>
        <AppText variant="caption" color="muted">
          {formatPeopleCount(group.memberCount)}
        </AppText>
      </View>
      <Button label={t('group.done')} size="small" onPress={onClose} />
    </View>
  );

  return (
    <Overlay variant="sheet" label={group.name} header={header} onClose={onClose}>
      <View className="px-1.5 pb-3 pt-1">
        {children}
        {list.items.map(member => (
          <Fragment key={member.id}>{renderMember(member)}</Fragment>
        ))}
        {list.failure && !list.isLoaded && (
          <ErrorState code={list.failure.code} onRetry={list.refetch} />
        )}
        {list.isLoaded && list.items.length === 0 && (
          <EmptyState icon="account-group" title={t('group.empty')} />
        )}
        <ListFooter isLoading={isLoading} hasError={hasPageError} onRetry={list.loadMore} />
        {list.hasMore && !isLoading && !hasPageError && (
          <Button label={t('group.showMore')} variant="text" size="small" onPress={list.loadMore} />
        )}
      </View>
    </Overlay>
  );
}
