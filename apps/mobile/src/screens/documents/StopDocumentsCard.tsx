import { canDispatch, type Stop, type StopDocuments } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { CardHeading } from '@/components/CardHeading';
import { formatStopTitle } from '@/formatting';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { EmailActions } from './EmailActions';
import { IssueButton } from './IssueButton';
import { VersionRow } from './VersionRow';

interface StopDocumentsCardProps {
  stop: Stop;
  /** Undefined until the server has the stop's departure. */
  documents: StopDocuments | undefined;
}

function usePendingMessage(documents: StopDocuments | undefined): string | undefined {
  const { t } = useTranslation('documents');

  if (!documents) return t('documents.waitingForSync');
  if (documents.missingFileCount > 0)
    return t('documents.waitingForPhotos', { count: documents.missingFileCount });

  return documents.versions.length === 0 ? t('documents.preparing') : undefined;
}

export function StopDocumentsCard({ stop, documents }: StopDocumentsCardProps) {
  const { t } = useTranslation('documents');
  const isDispatcher = canDispatch(useCurrentUser().role);
  const pendingMessage = usePendingMessage(documents);
  const latestVersion = documents?.versions[0];

  return (
    <Card>
      <CardHeading
        icon="file-document-outline"
        tone={latestVersion ? 'primary' : 'neutral'}
        title={t(`kind.${stop.kind}`)}
        detail={formatStopTitle(stop)}
      />
      {pendingMessage && <Banner isInline icon="progress-clock" message={pendingMessage} />}
      {documents?.versions.map((version) => (
        <VersionRow key={version.id} version={version} timeZone={stop.timeZone}>
          {isDispatcher && version === latestVersion && (
            <EmailActions stop={stop} version={version} />
          )}
        </VersionRow>
      ))}
      {isDispatcher && documents?.canIssue && <IssueButton stop={stop} documents={documents} />}
    </Card>
  );
}
