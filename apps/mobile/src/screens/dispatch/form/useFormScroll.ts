import { createContext, useContext } from 'react';
import type { FieldPath } from 'react-hook-form';

import type { MoveFormValues } from './moveFormValues';

export interface ScrollRequest {
  /** The id of a `ScrollTarget`. A list opens the page that has it. */
  targetId: string;
  /** A field inside the target, which gets the focus. */
  fieldName?: FieldPath<MoveFormValues>;
}

interface FormScroll {
  /** Null once the target is reached. */
  request: ScrollRequest | null;
  setRequest: (request: ScrollRequest | null) => void;
}

export const FormScrollContext = createContext<FormScroll | null>(null);

export function useFormScroll() {
  const formScroll = useContext(FormScrollContext);
  if (!formScroll) throw new Error('useFormScroll requires a FormScrollContext provider');

  const { request, setRequest } = formScroll;

  return {
    targetId: request?.targetId ?? null,
    fieldName: request?.fieldName,
    requestScroll: (targetId: string) => setRequest({ targetId }),
    completeScroll: () => setRequest(null),
  };
}
