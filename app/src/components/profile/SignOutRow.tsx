import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { selectUnsentCount, signOut, useAppDispatch, useAppSelector } from '../../store';
import { colors } from '../../theme/tokens';
import { IconTile, ListRow, Touchable, useOverlay } from '../common';

export function SignOutRow() {
  const { t } = useTranslation('profile', { keyPrefix: 'signOut' });
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useOverlay();
  const hasUnsentWork = useAppSelector(state => selectUnsentCount(state) > 0);
  const [isBusy, setIsBusy] = useState(false);

  function confirmDataLoss() {
    return requestConfirmation({
      title: t('confirmTitle'),
      message: t('confirmMessage'),
      confirmLabel: t('confirm'),
      isDestructive: true,
    });
  }

  async function handlePress() {
    if (hasUnsentWork && !(await confirmDataLoss())) return;
    setIsBusy(true);
    await dispatch(signOut());
  }

  return (
    <Touchable
      aria-label={t('title')}
      aria-busy={isBusy}
      disabled={isBusy}
      className="rounded-2xl"
      onPress={handlePress}
    >
      <ListRow
        title={t('title')}
        titleColor="danger"
        leading={<IconTile icon="logout" tone="danger" isRound />}
        trailing={isBusy && <ActivityIndicator aria-hidden color={colors.danger} />}
      />
    </Touchable>
  );
}
