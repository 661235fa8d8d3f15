import type { DocumentVersion } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import { useServices } from '@/context/ServicesContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useRuntime } from '@/hooks/useRuntime';

/** Returns a mutation that downloads a version and opens the share sheet with it. */
export function useDocumentSharing() {
  const { t } = useTranslation('documents');
  const { sharing } = useServices();
  const { credentials } = useRuntime();

  return useApiMutation(
    async (api, { id, fileName }: DocumentVersion) =>
      sharing.shareDownload({
        url: api.getUri({ url: `/documents/${id}` }),
        token: await credentials.getToken(),
        fileName,
        mimeType: 'application/pdf',
      }),
    { onError: () => showToast(t('documents.downloadFailed'), 'error') },
  );
}
