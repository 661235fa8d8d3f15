import { useStore } from 'zustand';

import { useDataState } from '@/hooks/useDataState';
import { useRuntime } from '@/hooks/useRuntime';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';

export function useTrackingSetting() {
  const { pings } = useRuntime();
  const { isEnabled, mode } = useStore(pings.store);
  const intervalSec = useDataState(pings.getIntervalSec);
  const handleSaveError = useSaveErrorHandler();

  const setEnabled = (value: boolean) => pings.setEnabled(value).catch(handleSaveError);

  return { isEnabled, mode, intervalSec, setEnabled };
}
