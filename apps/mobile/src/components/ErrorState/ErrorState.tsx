import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import type { PressHandler } from '@/components/Touchable';

interface ErrorStateProps {
  /** `unavailable` is for a server that answers but lacks the feature. The default is `error`. */
  variant?: 'error' | 'offline' | 'unavailable';
  /** The cause in the user's words. The default follows `variant`. */
  message?: string;
  onRetry?: PressHandler;
}

export function ErrorState({ variant = 'error', message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration={variant === 'offline' ? 'offline' : 'error'}
      title={t(`errorState.${variant}.title`)}
      message={message ?? t(`errorState.${variant}.message`)}
      action={onRetry && { label: t('actions.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
