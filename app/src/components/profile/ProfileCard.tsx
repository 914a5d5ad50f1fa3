import type { Profile } from '@upwell/contract';
import { View } from 'react-native';
import { Avatar, Card, Pill, UserText } from '../common';
import { RolePill } from './RolePill';

interface ProfileCardProps {
  profile: Profile;
}

export function ProfileCard({ profile }: ProfileCardProps) {
  return (
    <Card className="flex-row items-center gap-3.5 p-4">
      <Avatar name={profile.displayName} size={64} />
      <View className="flex-1 items-start">
        <UserText variant="title">{profile.displayName}</UserText>
        <UserText variant="caption" color="muted" numberOfLines={1}>
          {profile.email}
        </UserText>
        <View className="mt-2 w-full flex-row flex-wrap gap-1.5">
          <Pill icon="domain" tone="primary" label={profile.organization.name} />
          <RolePill memberRole={profile.role} />
        </View>
      </View>
    </Card>
  );
}
