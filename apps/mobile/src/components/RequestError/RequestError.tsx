import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { translateRequestError } from '@/api/translateRequestError';
import { Banner } from '@/components/Banner';

/** Says why an online request failed, to screen readers too. Renders nothing without an `error`. */
export function RequestError({ error }: { error: Error | null }) {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(translateRequestError(error));
  }, [error]);

  return error && <Banner isInline tone="danger" message={translateRequestError(error)} />;
}
