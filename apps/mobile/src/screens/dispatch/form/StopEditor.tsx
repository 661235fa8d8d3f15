import { formatPhone, type StopPlan, type StopStatus } from '@tiedown/domain';
import compact from 'lodash/compact';
import isEmpty from 'lodash/isEmpty';
import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddressPicker, type PickedAddress } from '@/components/AddressPicker';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { formatEmailAddress, formatWindow, joinDetails } from '@/formatting';
import { preventLineBreaks } from '@/formatting/preventLineBreaks';

import { OptionalFields } from './OptionalFields';
import { RowHeading } from './RowHeading';
import { StopActions, type StopActionsProps } from './StopActions';
import { StopDetailFields } from './StopDetailFields';
import { applyPickedAddress, getSiteDetails, hasAddress } from './stopPlans';

interface StopEditorProps extends StopActionsProps {
  status: StopStatus;
  errors: FieldErrors<StopPlan> | undefined;
  isUnused: boolean;
  /** True once a vehicle was scanned there. */
  isAddressLocked: boolean;
  /** A stop that was just added starts with its address search open. */
  isNew: boolean;
  onChange: (stop: StopPlan) => void;
}

/** The email address starts a line, so that it wraps only if it is wider than one. */
function formatSummary(stop: StopPlan): string {
  const phone = preventLineBreaks(formatPhone(stop.contactPhone));

  return compact([
    joinDetails([stop.name, formatWindow(stop), stop.contactName, phone]),
    joinDetails([stop.contactEmail && formatEmailAddress(stop.contactEmail), stop.instructions]),
  ]).join('\n');
}

export function StopEditor(props: StopEditorProps) {
  const { t } = useTranslation(['moveForm', 'common']);
  const { stop, index, status, errors = {}, isUnused, isAddressLocked, isNew, onChange } = props;
  const [clearedDetails, setClearedDetails] = useState<Partial<StopPlan>>({});
  const title = t('stops.title', { position: index + 1, name: t(`common:stopKind.${stop.kind}`) });

  function pickAddress(picked: PickedAddress) {
    onChange(applyPickedAddress(stop, picked));
    if (picked.address !== stop.address) setClearedDetails(getSiteDetails(stop));
  }

  function restoreDetails() {
    onChange({ ...stop, ...clearedDetails });
    setClearedDetails({});
  }

  if (status === 'departed') {
    return (
      <Card>
        <RowHeading title={title} />
        <Text variant="detail">{joinDetails([stop.name, stop.address])}</Text>
        <Banner isInline tone="neutral" icon="lock-outline" message={t('stops.departed')} />
      </Card>
    );
  }

  return (
    <Card>
      <RowHeading title={title}>
        {status === 'arrived' ? (
          <View style={styles.status}>
            <Chip icon="lock-outline" label={t('common:stopStatus.arrived')} />
          </View>
        ) : (
          <StopActions {...props} />
        )}
      </RowHeading>
      {isAddressLocked ? (
        <Text weight="medium">{stop.address}</Text>
      ) : (
        <AddressPicker
          label={t(`stops.address.${stop.kind}`)}
          value={hasAddress(stop) ? stop : null}
          isInitiallyOpen={isNew && !hasAddress(stop)}
          onChange={pickAddress}
          error={errors.address?.message}
        />
      )}
      {!isEmpty(clearedDetails) && (
        <Banner
          isInline
          tone="info"
          icon="undo"
          message={t('stops.restoreDetails')}
          onPress={restoreDetails}
        />
      )}
      {isUnused && <Banner isInline tone="warning" message={t('stops.unused')} />}
      {/* A window is chosen in the time zone of the address. */}
      {hasAddress(stop) && (
        <OptionalFields
          label={t('stops.details')}
          summary={formatSummary(stop)}
          hasError={Object.keys(errors).some((field) => field !== 'address')}
        >
          <StopDetailFields key={index} stop={stop} index={index} />
        </OptionalFields>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { marginRight: SPACING.xs },
});
