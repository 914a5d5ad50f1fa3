import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText, Icon, Touchable } from '../common';

/** At normal text size. With larger text the cards stack. */
const MIN_CARD_WIDTH = 136;

const OPTIONS = [
  { name: 'named', anonymous: false, icon: 'account-outline' },
  { name: 'anonymous', anonymous: true, icon: 'incognito' },
] as const;

interface AnonymityChoiceProps {
  anonymous: boolean;
  isLocked: boolean;
  onChange: (anonymous: boolean) => void;
}

export function AnonymityChoice({ anonymous, isLocked, onChange }: AnonymityChoiceProps) {
  const { t } = useTranslation('questionForm');
  const { fontScale } = useWindowDimensions();

  return (
    <View role="radiogroup" aria-label={t('names.heading')} className="flex-row flex-wrap gap-2">
      {OPTIONS.map(option => {
        const isSelected = option.anonymous === anonymous;
        return (
          <Touchable
            key={option.name}
            role="radio"
            aria-checked={isSelected}
            disabled={isLocked}
            onPress={() => onChange(option.anonymous)}
            style={{ flexBasis: MIN_CARD_WIDTH * fontScale }}
            className={`shrink grow gap-0.5 rounded-2xl border-2 p-3 ${isSelected ? 'border-primary-light bg-primary-tint' : 'border-border bg-surface'} ${isLocked && !isSelected ? 'opacity-50' : ''}`}
          >
            <View className="flex-row items-center gap-1">
              <Icon name={option.icon} size={18} color={isSelected ? 'primary' : 'foreground'} />
              <AppText weight="semibold" color={isSelected ? 'primary-dark' : 'foreground'}>
                {t(`names.${option.name}`)}
              </AppText>
            </View>
            <AppText variant="caption" color="secondary">
              {t(`names.${option.name}Hint`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
