import { View } from 'react-native';
import { AppText } from '../components/common';

interface BadgedTabLabelProps {
  label: string;
  badge: string;
  isFocused: boolean;
}

/**
 * `tabBarBadge` precedes the label, but a control's visible text must appear in the order of its
 * accessible name (WCAG 2.5.3). So this badge follows the label and is drawn over the icon.
 */
export function BadgedTabLabel({ label, badge, isFocused }: BadgedTabLabelProps) {
  return (
    <View>
      <AppText
        variant="micro"
        weight="medium"
        color={isFocused ? 'primary' : 'muted'}
        allowFontScaling={false}
      >
        {label}
      </AppText>
      <View className="absolute -top-8 left-1/2 ml-1 min-w-[18px] items-center rounded-full bg-danger px-1 py-px">
        <AppText variant="micro" color="white" allowFontScaling={false}>
          {badge}
        </AppText>
      </View>
    </View>
  );
}
