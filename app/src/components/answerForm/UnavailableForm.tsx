import { useTranslation } from 'react-i18next';
import { type FailureCode, translateError } from '../../i18n';
import { textDraftDiscarded, useAppDispatch, useAppSelector } from '../../store';
import type { TextDraftKey } from '../../store/drafts/textDraftsSlice';
import {
  Button,
  Card,
  copyToClipboard,
  DetailHeader,
  EmptyState,
  ErrorState,
  IconButton,
  Notice,
  Screen,
  UserText,
} from '../common';
import { useDraftDiscard } from './useDraftDiscard';

interface UnavailableFormProps {
  title: string;
  draftKey: TextDraftKey;
  reason: FailureCode;
  onRetry: () => void;
}

/** Says why nothing can be posted, and keeps the draft's text readable and copyable. */
export function UnavailableForm({ title, draftKey, reason, onRetry }: UnavailableFormProps) {
  const { t } = useTranslation('answers');
  const dispatch = useAppDispatch();
  const text = useAppSelector(state => state.textDrafts[draftKey]?.text);
  const confirmDiscard = useDraftDiscard(() => dispatch(textDraftDiscarded(draftKey)));

  if (!text) {
    return (
      <Screen isScrollable header={<DetailHeader title={title} backVariant="close" />}>
        {reason === 'question_closed' ? (
          <EmptyState icon="lock-outline" title={translateError(reason)} />
        ) : (
          <ErrorState code={reason} onRetry={onRetry} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable
      header={
        <DetailHeader
          title={title}
          backVariant="close"
          actions={
            <IconButton
              icon="delete-outline"
              label={t('compose.discardDraft')}
              onPress={confirmDiscard}
            />
          }
        />
      }
      footer={
        <Button
          icon="content-copy"
          label={t('menu.copyText')}
          onPress={() => copyToClipboard(text, t('menu.textCopied'))}
        />
      }
    >
      <Notice
        icon="alert-outline"
        tone="warning"
        title={t('compose.unposted')}
        message={translateError(reason)}
      />
      <Card className="p-4">
        <UserText selectable>{text}</UserText>
      </Card>
    </Screen>
  );
}
