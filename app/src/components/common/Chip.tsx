import { View } from 'react-native';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice of several. The parent has `role="radiogroup"` and a label. */
export function Chip({ label, isSelected, onPress }: ChipProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-target justify-center rounded-full"
    >
      <View className={`rounded-full px-3.5 py-2.5 ${isSelected ? 'bg-primary' : 'bg-border'}`}>
        <AppText variant="caption" weight="semibold" color={isSelected ? 'white' : 'secondary'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
