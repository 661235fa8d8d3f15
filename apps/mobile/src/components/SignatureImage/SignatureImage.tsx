import { LIGHT_PALETTE, type Signature } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { ListRow } from '@/components/ListRow';
import { StoredImage } from '@/components/StoredImage';
import { formatDateTime, joinDetails } from '@/formatting';

interface SignatureImageProps {
  signature: Signature;
  /** The time zone of the signature's stop. */
  timeZone?: string | null;
}

/** A card with a signature, its signer and its time. */
export function SignatureImage({ signature, timeZone }: SignatureImageProps) {
  const { t } = useTranslation(['capture', 'common']);
  const { signerName, signerRole, signedAt, imageFileId } = signature;

  return (
    <Card isPadded={false}>
      <View
        accessible
        role="img"
        aria-label={t('signature.image', { signerName })}
        style={styles.paper}
      >
        <StoredImage fileId={imageFileId} size="full" />
      </View>
      <Divider />
      <ListRow
        title={signerName}
        subtitle={joinDetails([
          t(`common:signerRole.${signerRole}`),
          formatDateTime(signedAt, timeZone),
        ])}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The image has a light background in both themes.
  paper: { height: 132, backgroundColor: LIGHT_PALETTE.background },
});
