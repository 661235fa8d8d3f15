import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Divider } from '@/components/Divider';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { SectionHeader } from '@/components/SectionHeader';
import { SPACING } from '@/constants/theme';

import { useSetupSteps } from './useSetupSteps';

/** The set-up steps, for an administrator only. Renders nothing once they are all done. */
export function SetupChecklist() {
  const { t } = useTranslation('admin');
  const steps = useSetupSteps();
  const doneCount = steps.filter((step) => step.isDone).length;
  if (doneCount === steps.length) return null;

  const progress = t('setup.progress', { doneCount, stepCount: steps.length });

  return (
    <Card isPadded={false}>
      <View style={styles.summary}>
        <SectionHeader title={t('setup.title')} detail={progress} />
        <ProgressBar fraction={doneCount / steps.length} label={progress} />
      </View>
      {steps.map(({ name, icon, isDone, openStep }) => (
        <Fragment key={name}>
          <Divider />
          {isDone ? (
            <ListRow
              icon="check-circle"
              tone="success"
              title={t(`setup.${name}.title`)}
              trailingLabel={<Chip label={t('setup.done')} tone="success" />}
            />
          ) : (
            <ListRow
              icon={icon}
              tone="primary"
              title={t(`setup.${name}.title`)}
              subtitle={t(`setup.${name}.reason`)}
              hasChevron
              onPress={openStep}
            />
          )}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.md },
});
