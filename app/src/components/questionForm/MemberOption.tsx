import { isolateText, type MemberSummary } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { selectProfile, useAppSelector } from '../../store';
import { Avatar, CheckboxRow } from '../common';

interface MemberOptionProps {
  member: MemberSummary;
  isChecked: boolean;
  onToggle: () => void;
}

export function MemberOption({ member, isChecked, onToggle }: MemberOptionProps) {
  const { t } = useTranslation();
  const isViewer = useAppSelector(selectProfile)?.id === member.id;
  return (
    <CheckboxRow
      title={isViewer ? `${isolateText(member.displayName)} ${t('you')}` : member.displayName}
      subtitle={member.email}
      leading={<Avatar name={member.displayName} size={40} />}
      isChecked={isChecked}
      onToggle={onToggle}
    />
  );
}
