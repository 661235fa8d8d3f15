import { useQuery } from '@tanstack/react-query';
import type { Move } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createCustomerLink, fetchCustomerLinks, revokeCustomerLink } from '@/api/documentRequests';
import { showToast } from '@/components/Toast';
import { useServices } from '@/context/ServicesContext';
import { formatMoveReference } from '@/formatting';
import { useApi } from '@/hooks/useApi';
import { useApiMutation } from '@/hooks/useApiMutation';

import { useRefreshOptions } from './useRefreshOptions';

export function useCustomerLinks(move: Move) {
  const { t } = useTranslation('documents');
  const api = useApi();
  const { sharing } = useServices();
  const refreshOptions = useRefreshOptions('customerLinks');
  // The server returns a link's URL only once, so only a link that was created here can be shared.
  const [urlsByLinkId, setUrlsByLinkId] = useState<Record<string, string>>({});

  const shareUrl = (url: string) =>
    sharing.shareText(t('links.shareText', { reference: formatMoveReference(move), url }));

  const query = useQuery({
    queryKey: ['customerLinks', move.id],
    queryFn: () => fetchCustomerLinks(api, move.id),
  });

  const creation = useApiMutation(createCustomerLink, {
    ...refreshOptions,
    onSuccess({ id, url }) {
      setUrlsByLinkId((urls) => ({ ...urls, [id]: url }));
      return shareUrl(url);
    },
  });

  const revocation = useApiMutation(revokeCustomerLink, {
    ...refreshOptions,
    onSuccess: () => showToast(t('links.revoked'), 'success'),
  });

  return { query, creation, revocation, urlsByLinkId, shareUrl };
}
