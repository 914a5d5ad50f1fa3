import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { SpringTouchable } from './SpringTouchable';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function FloatingButton({ icon, label, onPress }: FloatingButtonProps) {
  return (
    <SpringTouchable
      aria-label={label}
      onPress={onPress}
      hasShadow
      containerClassName="absolute bottom-gutter right-gutter z-10"
      className="h-14 w-14 items-center justify-center overflow-hidden rounded-full bg-primary"
    >
      <Gradient />
      <Icon name={icon} size={28} color="white" />
    </SpringTouchable>
  );
}
