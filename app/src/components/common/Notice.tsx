import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type Tone, TONES } from './tones';
import { Touchable } from './Touchable';

interface NoticeProps {
  icon: IconName;
  title?: string;
  message: string;
  tone?: Tone;
  /** Makes the notice a button with a chevron. */
  onPress?: () => void;
  className?: string;
}

/** A tinted hint or warning inside a screen's content. */
export function Notice({
  icon,
  title,
  message,
  tone = 'primary',
  onPress,
  className = '',
}: NoticeProps) {
  const { color, className: toneClassName } = TONES[tone];
  const textColor = tone === 'primary' ? 'primary-dark' : color;
  const frameClassName = `min-h-target flex-row items-center gap-3 rounded-2xl px-3.5 py-2.5 ${toneClassName} ${className}`;
  const content = (
    <>
      <Icon name={icon} color={color} />
      <View className="flex-1">
        {title !== undefined && (
          <AppText variant="label" color={textColor}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" color={textColor}>
          {message}
        </AppText>
      </View>
    </>
  );

  if (!onPress) return <View className={frameClassName}>{content}</View>;
  return (
    <Touchable onPress={onPress} className={frameClassName}>
      {content}
      <Icon name="chevron-right" size={20} color={color} />
    </Touchable>
  );
}
