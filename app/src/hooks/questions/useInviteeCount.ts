import { useMemo } from 'react';
import { isSelectionEmpty } from '../../components/questionForm/audienceSelection';
import { toFormIssues } from '../../components/questionForm/formIssues';
import {
  type AudienceValues,
  toAudienceRequest,
} from '../../components/questionForm/questionValues';
import type { Api } from '../../services/api/api';
import { useApiQuery } from '../data';
import { useDebouncedValue } from '../useDebouncedValue';

/** The server's head count of an audience, or its reason to refuse the audience. */
export function useInviteeCount({ audience, selection }: AudienceValues) {
  const countAudience = useMemo(() => {
    if (audience === 'selected' && isSelectionEmpty(selection)) return null;
    return (api: Api) => api.countAudience(toAudienceRequest({ audience, selection }));
  }, [audience, selection]);
  const { data, failure, isLoading } = useApiQuery(countAudience, { keepPreviousData: true });

  // The previous count prevents flicker during a fast request, but would mislead during a slow one.
  const isSlow = useDebouncedValue(isLoading) && isLoading;
  return {
    inviteeCount: isSlow ? undefined : data?.inviteeCount,
    issue: toFormIssues(failure?.fieldIssues).audience,
  };
}
