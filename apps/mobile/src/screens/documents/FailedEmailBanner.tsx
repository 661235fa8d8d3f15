import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';

import { useFailedEmails } from './useFailedEmails';

/** Points from the top of Move review to the documents, which are far below. */
export function FailedEmailBanner({ moveId }: { moveId: string }) {
  const { t } = useTranslation('documents');
  const hasFailedEmail = useFailedEmails()?.some((email) => email.moveId === moveId);

  return hasFailedEmail ? (
    <Banner isInline tone="warning" icon="email-alert-outline" message={t('email.failedNotice')} />
  ) : null;
}
