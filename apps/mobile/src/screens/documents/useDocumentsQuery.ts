import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { Move, StopDocuments } from '@tiedown/domain';

import { fetchDocuments } from '@/api/documentRequests';
import { useApi } from '@/hooks/useApi';

import { listDepartedStops } from './listDepartedStops';

const PENDING_POLL_INTERVAL_MS = 3_000;
const IDLE_POLL_INTERVAL_MS = 20_000;

function isSettled({ versions: [latest] }: StopDocuments): boolean {
  return latest !== undefined && latest.emailStatus !== 'queued';
}

/** Polls while the screen is in front, and more often while a document or its email is pending. */
export function useDocumentsQuery(move: Move) {
  const api = useApi();
  const isFocused = useIsFocused();
  const stopCount = listDepartedStops(move).length;

  return useQuery({
    queryKey: ['documents', move.id],
    queryFn: () => fetchDocuments(api, move.id),
    enabled: isFocused,
    refetchInterval: ({ state }) =>
      state.data?.filter(isSettled).length === stopCount
        ? IDLE_POLL_INTERVAL_MS
        : PENDING_POLL_INTERVAL_MS,
  });
}
