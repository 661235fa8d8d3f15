import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

/** Holds the `Skeleton`s of one loading state, which a screen reader announces once. */
export function SkeletonGroup(props: Pick<ViewProps, 'style' | 'children'>) {
  const { t } = useTranslation();

  return <View accessible role="progressbar" aria-label={t('loading')} {...props} />;
}
