import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ImportChoices, importChoicesSchema, type ImportSource } from '@tiedown/domain';
import { useId, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { fetchImportPreview } from '@/api/importRequests';
import { useApi } from '@/hooks/useApi';

const DEBOUNCE_MS = 400;

export interface ChoicesProps {
  choices: ImportChoices;
  updateChoices: (changes: Partial<ImportChoices>) => void;
}

/** Holds the dispatcher's choices, and previews `source` again after each change. */
export function useImportPreview(source: ImportSource) {
  const api = useApi();
  // The source is too large for a query key.
  const sourceId = useId();
  const [choices, setChoices] = useState(() => importChoicesSchema.parse({}));
  const [previewedChoices] = useDebounce(choices, DEBOUNCE_MS, { leading: true });

  const query = useQuery({
    queryKey: ['imports', sourceId, previewedChoices],
    queryFn: ({ signal }) => fetchImportPreview(api, { source, choices: previewedChoices }, signal),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });

  return {
    query,
    isOutdated: query.isPlaceholderData || choices !== previewedChoices,
    choices,
    updateChoices: (changes: Partial<ImportChoices>) =>
      setChoices((current) => ({ ...current, ...changes })),
  };
}
