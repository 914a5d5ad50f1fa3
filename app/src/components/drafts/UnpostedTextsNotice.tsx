import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { selectRejectedDrafts, useAppSelector } from '../../store';
import { Notice } from '../common';

/** The way to refused text, whose own question or answer may no longer open. */
export function UnpostedTextsNotice() {
  const { t } = useTranslation('queue');
  const navigation = useNavigation();
  const count = useAppSelector(state => selectRejectedDrafts(state).length);

  if (count === 0) return null;
  return (
    <Notice
      icon="alert-circle-outline"
      tone="warning"
      title={t('unposted.notice', { count })}
      message={t('unposted.noticeHint')}
      onPress={() => navigation.navigate('UnpostedTexts')}
    />
  );
}
