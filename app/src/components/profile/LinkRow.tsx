import { Icon, type IconName, IconTile, ListRow, Touchable } from '../common';

interface LinkRowProps {
  icon: IconName;
  title: string;
  description: string;
  onPress: () => void;
}

export function LinkRow({ icon, title, description, onPress }: LinkRowProps) {
  return (
    <Touchable className="rounded-2xl" onPress={onPress}>
      <ListRow
        title={title}
        subtitle={description}
        leading={<IconTile icon={icon} isRound />}
        trailing={<Icon name="chevron-right" color="muted" />}
      />
    </Touchable>
  );
}
