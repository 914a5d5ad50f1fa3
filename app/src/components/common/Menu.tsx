import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';
import { UserText } from './UserText';

export interface MenuItem {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  /** Closes the menu after `onPress` settles, because iOS dismisses a system sheet with its Modal. */
  opensSystemSheet?: boolean;
  onPress: () => unknown;
}

export interface MenuOptions {
  title: string;
  items: MenuItem[];
}

interface MenuProps extends MenuOptions {
  onClose: () => void;
}

export function Menu({ title, items, onClose }: MenuProps) {
  const { t } = useTranslation();
  return (
    <View className="px-1.5 pb-3">
      <UserText role="heading" variant="heading" numberOfLines={2} className="mb-2 px-3.5">
        {title}
      </UserText>
      {items.map(({ icon, label, description, isDestructive, opensSystemSheet, onPress }) => (
        <Touchable
          key={label}
          className="rounded-2xl"
          onPress={async () => {
            if (!opensSystemSheet) onClose();
            await onPress();
            if (opensSystemSheet) onClose();
          }}
        >
          <ListRow
            title={label}
            subtitle={description}
            titleColor={isDestructive ? 'danger' : 'foreground'}
            leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} isRound />}
          />
        </Touchable>
      ))}
      <Button
        label={t('actions.cancel')}
        variant="neutral"
        onPress={onClose}
        className="mx-3.5 mt-2"
      />
    </View>
  );
}
