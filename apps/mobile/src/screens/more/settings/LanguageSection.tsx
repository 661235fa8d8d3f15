import { useTranslation } from 'react-i18next';

import { RadioCards } from '@/components/RadioCards';
import { SectionHeader } from '@/components/SectionHeader';
import { LANGUAGES } from '@/locales';

import { useLanguageSetting } from './useLanguageSetting';

const CHOICES = ['phone', ...LANGUAGES] as const;

export function LanguageSection() {
  const { t } = useTranslation('settings');
  const { language, setLanguage } = useLanguageSetting();

  return (
    <>
      <SectionHeader title={t('language.title')} />
      <RadioCards
        label={t('language.title')}
        options={CHOICES.map((value) => ({ value, label: t(`language.${value}`) }))}
        value={language === null ? 'phone' : language}
        onChange={(choice) => setLanguage(choice === 'phone' ? null : choice)}
      />
    </>
  );
}
