import { useStore } from 'zustand';

import type { DataState } from '@/stores/dataState';

import { useRuntime } from './useRuntime';

/** Re-renders only when the selected value's identity changes, so `select` must not build one. */
export function useDataState<Value>(select: (state: DataState) => Value): Value {
  return useStore(useRuntime().store, select);
}
