import type { Role } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { Pill } from '../common';

interface RolePillProps {
  memberRole: Role;
}

export function RolePill({ memberRole }: RolePillProps) {
  const { t } = useTranslation('profile');
  return (
    <Pill label={t(`roles.${memberRole}`)} tone={memberRole === 'admin' ? 'accent' : 'neutral'} />
  );
}
