import type { Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';
import { getSpaceKeyProps } from './getSpaceKeyProps';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
  ref?: Ref<View>;
}

/** The base of every control: a button by default, dimmed while pressed. */
export function Touchable({ role = 'button', onPress, className = '', ...props }: TouchableProps) {
  return (
    <Pressable
      {...props}
      {...(!props.disabled && getSpaceKeyProps(role, onPress))}
      role={role}
      onPress={() => onPress()}
      className={`active:opacity-70 ${className}`}
    />
  );
}
