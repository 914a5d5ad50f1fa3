import { Pressable, Switch, View } from 'react-native';
import { colors } from '../../theme/tokens';
import { type IconName, IconTile, ListRow } from '../common';

const TRACK_COLORS = { false: colors.muted, true: colors.primary };

/** react-native-web colours the thumb of a switch that is on through a prop of its own. */
const THUMB_PROPS = { thumbColor: colors.white, activeThumbColor: colors.white };

interface SwitchRowProps {
  icon: IconName;
  title: string;
  description: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ icon, title, description, value, onChange }: SwitchRowProps) {
  return (
    <View className="flex-row items-center pr-3.5">
      {/* Extends the switch's touch target. Keyboards and screen readers use the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        className="flex-1 active:opacity-70"
        onPress={() => onChange(!value)}
      >
        <ListRow
          title={title}
          subtitle={description}
          leading={<IconTile icon={icon} tone="accent" isRound />}
        />
      </Pressable>
      <Switch
        {...THUMB_PROPS}
        // The native Switch ignores `aria-label`.
        accessibilityLabel={title}
        trackColor={TRACK_COLORS}
        value={value}
        onValueChange={onChange}
      />
    </View>
  );
}
