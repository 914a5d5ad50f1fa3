import type { ErrorCode } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { translateError } from '../../i18n';
import { AppText, Button, Card, copyToClipboard, UserText } from '../common';
import { useConfirmedDiscard } from './useConfirmedDiscard';

interface UnpostedTextCardProps {
  text: string;
  reason?: ErrorCode;
  onDiscard: () => void;
}

/** Text that cannot be posted, kept for its writer to copy. */
export function UnpostedTextCard({ text, reason, onDiscard }: UnpostedTextCardProps) {
  const { t } = useTranslation(['answers', 'queue']);
  const confirmDiscard = useConfirmedDiscard(onDiscard);

  return (
    <Card edge="warning-light" className="gap-2 px-3.5 pb-1 pt-3.5">
      <View>
        <AppText variant="label" color="warning-dark">
          {t('queue:unposted.cardTitle')}
        </AppText>
        {reason && (
          <AppText variant="caption" color="muted">
            {translateError(reason)}
          </AppText>
        )}
      </View>
      <UserText selectable>{text}</UserText>
      <View className="-mr-2 flex-row flex-wrap justify-end">
        <Button
          label={t('compose.discardDraft')}
          variant="text"
          size="small"
          onPress={confirmDiscard}
        />
        <Button
          label={t('menu.copyText')}
          icon="content-copy"
          variant="text"
          size="small"
          onPress={() => copyToClipboard(text, t('menu.textCopied'))}
        />
      </View>
    </Card>
  );
}
