import { type ComponentType, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader, ErrorState, LoadingState, Screen } from '../components/common';
import type { RootScreenProps } from './types';

type Download =
  'pending' | 'failed' | { QuickVoteScreen: ComponentType<RootScreenProps<'QuickVote'>> };

/** Downloads the only screen that needs the gesture library. `React.lazy` could not retry. */
export function QuickVoteScreen(props: RootScreenProps<'QuickVote'>) {
  const { t } = useTranslation('answers');
  const [download, setDownload] = useState<Download>('pending');

  useEffect(() => {
    if (download !== 'pending') return;
    import('../screens/answers/QuickVoteScreen').then(setDownload, () => setDownload('failed'));
  }, [download]);

  if (typeof download === 'object') return <download.QuickVoteScreen {...props} />;
  return (
    <Screen isScrollable header={<DetailHeader title={t('quickVote.title')} backVariant="close" />}>
      {download === 'failed' ? (
        <ErrorState code="offline" onRetry={() => setDownload('pending')} />
      ) : (
        <LoadingState cardCount={1} />
      )}
    </Screen>
  );
}
