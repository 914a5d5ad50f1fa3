import { useTranslation } from 'react-i18next';
import { DetailHeader, EmptyState, Screen } from '../../components/common';
import { UnpostedTextCard } from '../../components/drafts/UnpostedTextCard';
import {
  questionDraftDiscarded,
  selectDrafts,
  textDraftDiscarded,
  useAppDispatch,
  useAppSelector,
} from '../../store';

const DISCARD_ACTIONS = { text: textDraftDiscarded, question: questionDraftDiscarded };

export function UnpostedTextsScreen() {
  const { t } = useTranslation('queue');
  const dispatch = useAppDispatch();
  const drafts = useAppSelector(selectDrafts);

  return (
    <Screen isScrollable header={<DetailHeader title={t('unposted.title')} />}>
      {drafts.map(({ kind, key, text, rejection }) => (
        <UnpostedTextCard
          key={key}
          text={text}
          reason={rejection}
          onDiscard={() => dispatch(DISCARD_ACTIONS[kind](key))}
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
