import type { GroupSummary } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckboxRow, IconButton, IconTile } from '../common';
import { formatPeopleCount } from '../questions/formatPeopleCount';

interface GroupOptionProps {
  group: GroupSummary;
  isChecked: boolean;
  onToggle: () => void;
  onOpen: () => void;
}

export function GroupOption({ group, isChecked, onToggle, onOpen }: GroupOptionProps) {
  const { t } = useTranslation('questionForm');
  return (
    <View className="justify-center">
      <CheckboxRow
        title={group.name}
        subtitle={formatPeopleCount(group.memberCount)}
        leading={<IconTile icon="account-group" />}
        accessory={<View className="w-7" />}
        isChecked={isChecked}
        onToggle={onToggle}
      />
      {/* A sibling over the row's accessory slot, because a checkbox cannot contain a button. */}
      <IconButton
        icon="account-edit-outline"
        variant="plain"
        label={t('audience.openGroup', { name: group.name })}
        className="absolute right-11"
        onPress={onOpen}
      />
    </View>
  );
}
