import { useTranslation } from 'react-i18next';
import {
  DetailHeader,
  EmptyState,
  ErrorState,
  Notice,
  PagedListView,
  RefreshButton,
  Screen,
} from '../../components/common';
import { MemberCard } from '../../components/profile/MemberCard';
import { useMemberList } from '../../hooks/data';
import { selectProfile, useAppSelector } from '../../store';

export function MembersScreen() {
  const { t } = useTranslation('profile', { keyPrefix: 'members' });
  const organizationName = useAppSelector(state => selectProfile(state)?.organization.name);
  const list = useMemberList();

  return (
    <Screen
      header={
        <DetailHeader
          title={t('title')}
          subtitle={organizationName}
          actions={<RefreshButton isRefreshing={list.isRefreshing} onRefresh={list.refresh} />}
        />
      }
    >
      {list.failure?.code === 'admin_only' ? (
        <ErrorState code={list.failure.code} onRetry={list.refetch} />
      ) : (
        <PagedListView
          list={list}
          renderItem={member => <MemberCard member={member} />}
          header={<Notice icon="information-outline" message={t('readOnly')} className="my-3" />}
          emptyState={<EmptyState icon="account-group-outline" title={t('empty')} />}
        />
      )}
    </Screen>
  );
}
