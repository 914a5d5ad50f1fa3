import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface CheckboxRowProps extends Omit<ListRowProps, 'trailing'> {
  /** Sits before the checkbox. */
  accessory?: ReactNode;
  isChecked: boolean;
  onToggle: () => void;
}

export function CheckboxRow({ accessory, isChecked, onToggle, ...rowProps }: CheckboxRowProps) {
  const checkbox = (
    <View
      className={`h-6 w-6 items-center justify-center rounded-md border-2 ${isChecked ? 'border-primary bg-primary' : 'border-muted'}`}
    >
      {isChecked && <Icon name="check" size={16} color="white" />}
    </View>
  );

  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onToggle} className="rounded-2xl">
      <ListRow
        {...rowProps}
        trailing={
          <>
            {accessory}
            {checkbox}
          </>
        }
      />
    </Touchable>
  );
}
