import { formatNumber, i18n } from '../../i18n';

export function formatPeopleCount(count: number): string {
  return i18n.t('questions:peopleCount', { count, amount: formatNumber(count) });
}
