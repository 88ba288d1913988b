import {useMutation, useQuery} from '@tanstack/react-query';

import {fetchBlockedUsers, sendReport} from '../services/moderation';
import {SOCIAL_QUERY_KEY} from '../sync/social/queryKeys';
import type {ReportCreate} from '../types/api';
import {useApi} from './useAuth';

export function useBlockedUsers() {
  const api = useApi();
  return useQuery({
    queryKey: [...SOCIAL_QUERY_KEY, 'blockedUsers'],
    queryFn: () => fetchBlockedUsers(api),
  });
}

export function useSendReport() {
  const api = useApi();
  return useMutation({
    mutationFn: (report: ReportCreate) => sendReport(api, report),
  });
}
