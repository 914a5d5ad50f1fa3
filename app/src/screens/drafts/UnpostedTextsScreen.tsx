import { useTranslation } from 'react-i18next';
import { DetailHeader, EmptyState, Screen } from '../../components/common';
import { UnpostedTextCard } from '../../components/drafts/UnpostedTextCard';
import {
  selectRejectedDrafts,
  textDraftDiscarded,
  useAppDispatch,
  useAppSelector,
} from '../../store';

export function UnpostedTextsScreen() {
  const { t } = useTranslation('queue');
  const dispatch = useAppDispatch();
  const drafts = useAppSelector(selectRejectedDrafts);

  return (
    <Screen isScrollable header={<DetailHeader title={t('unposted.title')} />}>
      {drafts.map(({ key, text, rejection }) => (
        <UnpostedTextCard
          key={key}
          text={text}
          reason={rejection}
          onDiscard={() => dispatch(textDraftDiscarded(key))}
        />
      ))}
      {drafts.length === 0 && (
        <EmptyState
          icon="check"
          title={t('unposted.emptyTitle')}
          message={t('unposted.emptyMessage')}
        />
      )}
    </Screen>
  );
}
