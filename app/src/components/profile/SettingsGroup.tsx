import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Card } from '../common';

interface SettingsGroupProps {
  title: string;
  children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps) {
  return (
    <View className="mt-1 gap-2">
      <AppText role="heading" aria-level={2} variant="label" color="secondary" className="px-1">
        {title}
      </AppText>
      <Card className="py-1.5">{children}</Card>
    </View>
  );
}
