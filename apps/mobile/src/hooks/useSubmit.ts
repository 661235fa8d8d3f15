import { useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';

import { useRuntime } from './useRuntime';

/** Returns the outbox's write functions, and the id and time sources that a payload needs. */
export function useSubmit() {
  const { clock, createId } = useServices();
  const { submit, submitAll } = useRuntime().outbox;

  return useMemo(
    () => ({ submit, submitAll, createId, getTimestamp: () => clock.now().toISOString() }),
    [submit, submitAll, createId, clock],
  );
}
