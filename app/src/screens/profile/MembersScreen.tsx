import type { Member } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Card,
  DetailHeader,
  EmptyState,
  ErrorState,
  ListRow,
  Notice,
  PagedListView,
  RefreshButton,
  Screen,
} from '../../components/common';
import { RolePill } from '../../components/profile/RolePill';
import { useMemberList } from '../../hooks/data';
import { selectProfile, useAppSelector } from '../../store';

function renderMember({ displayName, email, role }: Member) {
  return (
    <Card accessible className="py-1">
      <ListRow
        title={displayName}
        subtitle={email}
        leading={<Avatar name={displayName} size={40} />}
        trailing={<RolePill memberRole={role} />}
      />
    </Card>
  );
}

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
          renderItem={renderMember}
          header={<Notice icon="information-outline" message={t('readOnly')} className="my-3" />}
          emptyState={<EmptyState icon="account-group-outline" title={t('empty')} />}
        />
      )}
    </Screen>
  );
}
