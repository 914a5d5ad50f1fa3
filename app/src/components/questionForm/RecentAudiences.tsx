import { type AudienceSelection, isolateText } from '@upwell/contract';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/data';
import { i18n } from '../../i18n';
import type { Api } from '../../services/api/api';
import { Card, Icon, IconTile, ListRow, Touchable } from '../common';

const MAX_LISTED_NAMES = 3;

const listRecentAudiences = (api: Api) => api.listRecentAudiences();

function formatNames({ groups, members }: AudienceSelection): string {
  const names = [...groups.map(group => group.name), ...members.map(member => member.displayName)];
  const listedNames = names.slice(0, MAX_LISTED_NAMES).map(isolateText).join(', ');
  const amount = names.length - MAX_LISTED_NAMES;
  if (amount <= 0) return listedNames;
  return `${listedNames} ${i18n.t('questionForm:audience.morePeople', { amount })}`;
}

interface RecentAudiencesProps {
  onSelect: (selection: AudienceSelection) => void;
}

export function RecentAudiences({ onSelect }: RecentAudiencesProps) {
  const { t } = useTranslation('questionForm');
  const { data } = useApiQuery(listRecentAudiences);

  function formatSubtitle({ excludedIds }: AudienceSelection): string {
    if (excludedIds.length === 0) return t('audience.recent');
    return `${t('audience.recent')} · ${t('audience.leftOutCount', { count: excludedIds.length })}`;
  }

  if (!data?.items.length) return null;
  return (
    <Card className="py-1">
      {data.items.map((selection, index) => (
        <Touchable key={index} onPress={() => onSelect(selection)} className="rounded-2xl">
          <ListRow
            title={formatNames(selection)}
            subtitle={formatSubtitle(selection)}
            leading={<IconTile icon="history" tone="accent" />}
            trailing={<Icon name="plus" color="primary" />}
          />
        </Touchable>
      ))}
    </Card>
  );
}
