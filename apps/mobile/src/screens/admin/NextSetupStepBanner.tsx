import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';

import { useSetupSteps } from './useSetupSteps';

/** Keeps the set-up reachable once the Board has moves. An owner-operator invites nobody. */
export function NextSetupStepBanner() {
  const { t } = useTranslation('admin');
  const step = useSetupSteps().find(({ name, isDone }) => !isDone && name !== 'invite');
  if (!step) return null;

  return (
    <Banner
      isInline
      tone="primary"
      icon={step.icon}
      message={t(`setup.${step.name}.title`)}
      onPress={step.openStep}
    />
  );
}
