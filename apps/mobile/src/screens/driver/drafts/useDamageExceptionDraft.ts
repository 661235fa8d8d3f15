import { useNavigation } from '@react-navigation/native';
import type { CapturedPhoto } from '@tiedown/domain';

import { useRuntime } from '@/hooks/useRuntime';
import type { StackParamList } from '@/navigation/routes';

import { buildExceptionValues } from '../exception/exceptionForm';
import { getDraftKey } from './draftRoute';

type LockedReport = StackParamList['Condition'] & {
  lines: string[];
  /** Only photos that belong to no saved record. */
  photos: CapturedPhoto[];
  /** Called once the exception's draft holds the content. */
  deleteSource: () => Promise<void>;
};

/** Returns the function that moves a locked-out condition report into an Exception form. */
export function useDamageExceptionDraft() {
  const navigation = useNavigation();
  const { drafts } = useRuntime();

  return async ({ lines, photos, deleteSource, ...params }: LockedReport): Promise<void> => {
    const prefill = { ...params, type: 'damage', description: lines.join('\n') } as const;
    const draftKey = getDraftKey({ name: 'Exception', params: prefill });

    await drafts.saveDraft(draftKey, { ...buildExceptionValues(prefill), photos });
    await deleteSource();
    navigation.navigate('Exception', prefill);
  };
}
