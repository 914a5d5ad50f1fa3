import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const BACK_ICONS = { back: 'arrow-left', close: 'close' } as const;

interface DetailHeaderProps {
  title: string;
  subtitle?: string;
  backVariant?: keyof typeof BACK_ICONS;
  /** Defaults to the previous screen, which is Home after a deep link. */
  onBack?: () => void;
  /** Round buttons at the trailing edge. */
  actions?: ReactNode;
  /** A row under the title, such as a `ProgressStrip`. */
  children?: ReactNode;
}

export function DetailHeader({
  title,
  subtitle,
  backVariant = 'back',
  onBack,
  actions,
  children,
}: DetailHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="gap-3 px-gutter py-3">
      <View className="flex-row items-center gap-1.5">
        <IconButton
          icon={BACK_ICONS[backVariant]}
          label={t(`actions.${backVariant}`)}
          onPress={onBack ?? navigation.goBack}
        />
        <View className="ml-1.5 flex-1">
          <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="muted" numberOfLines={2} maxFontSizeMultiplier={1.5}>
              {subtitle}
            </AppText>
          )}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}
