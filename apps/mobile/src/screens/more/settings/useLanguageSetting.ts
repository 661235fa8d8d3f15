import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import type { Language } from '@/locales';
import { readLanguage, saveLanguage } from '@/locales/languagePreference';

/** `language` is null for the phone's language, and undefined until it has been read. */
export function useLanguageSetting() {
  const { preferences } = useServices();

  const { data: language, refetch } = useQuery({
    queryKey: ['language'],
    queryFn: () => readLanguage(preferences),
  });

  const { mutate: setLanguage } = useMutation({
    mutationFn: (value: Language | null) => saveLanguage(preferences, value),
    onSuccess: () => refetch(),
    onError: useSaveErrorHandler(),
  });

  return { language, setLanguage };
}
