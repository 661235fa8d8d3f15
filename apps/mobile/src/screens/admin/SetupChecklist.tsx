import { useNavigation } from '@react-navigation/native';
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
import { useMembers } from '@/hooks/useMembers';
import { useOrganisation } from '@/hooks/useOrganisation';

import { listSetupSteps } from './setupSteps';
import { useInvitations } from './users/useInvitations';

/** The set-up steps, for an administrator only. Renders nothing once they are all done. */
export function SetupChecklist() {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const memberCount = useMembers().length;
  const invitationCount = useInvitations().data?.length ?? 0;

  const steps = organisation ? listSetupSteps(organisation, memberCount + invitationCount) : [];
  const doneCount = steps.filter((step) => step.isDone).length;
  if (doneCount === steps.length) return null;

  const progress = t('setup.progress', { doneCount, stepCount: steps.length });

  return (
    <Card isPadded={false}>
      <View style={styles.summary}>
        <SectionHeader title={t('setup.title')} detail={progress} />
        <ProgressBar fraction={doneCount / steps.length} label={progress} />
      </View>
      {steps.map(({ name, icon, routeName, isDone }) => (
        <Fragment key={name}>
          <Divider />
          {isDone ? (
            <ListRow
              icon="check-circle"
              tone="success"
              title={t(`setup.${name}.title`)}
              trailing={<Chip label={t('setup.done')} tone="success" />}
            />
          ) : (
            <ListRow
              icon={icon}
              tone="primary"
              title={t(`setup.${name}.title`)}
              subtitle={t(`setup.${name}.reason`)}
              hasChevron
              onPress={() => navigation.navigate(routeName)}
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
