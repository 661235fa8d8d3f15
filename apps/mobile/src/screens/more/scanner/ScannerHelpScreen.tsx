import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Header } from '@/components/Header';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';

import { ScanTest } from './ScanTest';

const STEPS = [
  { name: 'mode', icon: 'numeric-1-circle' },
  { name: 'pair', icon: 'numeric-2-circle' },
  { name: 'suffix', icon: 'numeric-3-circle' },
] as const;

export function ScannerHelpScreen() {
  const { t } = useTranslation(['settings', 'more']);

  return (
    <Screen header={<Header title={t('more:scannerHelp')} />}>
      <Text color="textSecondary">{t('scanner.intro')}</Text>
      <SectionHeader title={t('scanner.pairTitle')} />
      <Card isPadded={false}>
        {STEPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<Icon name={icon} size={28} color="primary" />}
            title={t(`scanner.steps.${name}.title`)}
            subtitle={t(`scanner.steps.${name}.text`)}
          />
        ))}
      </Card>
      <SectionHeader title={t('scanner.testTitle')} />
      <ScanTest />
      <Banner isInline tone="neutral" icon="keyboard-outline" message={t('scanner.keyboardNote')} />
    </Screen>
  );
}
