import { useTranslation } from 'react-i18next';

import { Header } from '@/components/Header';

export function BoardHeader() {
  const { t } = useTranslation('board');

  return <Header title={t('title')} />;
}
