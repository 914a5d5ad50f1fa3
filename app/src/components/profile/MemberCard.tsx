import type { Member } from '@upwell/contract';
import { View } from 'react-native';
import { Avatar, Card, UserText } from '../common';
import { RolePill } from './RolePill';

interface MemberCardProps {
  member: Member;
}

export function MemberCard({ member }: MemberCardProps) {
  return (
    <Card accessible className="flex-row items-center gap-3 px-3.5 py-3">
      <Avatar name={member.displayName} size={40} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center justify-between gap-2">
          <UserText variant="subheading" weight="medium" numberOfLines={2} className="shrink">
            {member.displayName}
          </UserText>
          <RolePill memberRole={member.role} />
        </View>
        <UserText variant="caption" color="muted" numberOfLines={1}>
          {member.email}
        </UserText>
      </View>
    </Card>
  );
}
