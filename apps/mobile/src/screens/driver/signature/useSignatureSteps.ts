import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useHasColumns } from '@/components/Columns';
import { useHasLargeText } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useLayoutSize } from '@/hooks/useLayoutSize';

/** The height of the whole screen, safe areas included, when no vehicle has new damage. */
export const UNDAMAGED_SCREEN_HEIGHT = 660;

/**
 * Shows the review and the pad together where both fit, and otherwise one after the other.
 * A change of `reviewKey` returns the signer to the review.
 */
export function useSignatureSteps(reviewKey: string, canSign: boolean) {
  const windowHeight = useWindowDimensions().height;
  const hasColumns = useHasColumns();
  const hasLargeText = useHasLargeText();
  const damage = useLayoutSize();
  const [acceptedReviewKey, setAcceptedReviewKey] = useState<string | null>(null);

  const maxDamageHeight = Math.max(0, windowHeight - UNDAMAGED_SCREEN_HEIGHT);
  const hasTwoSteps = canSign && !hasColumns && (hasLargeText || damage.height > maxDamageHeight);
  const isReviewStep = hasTwoSteps && acceptedReviewKey !== reviewKey;
  const isPadStep = hasTwoSteps && !isReviewStep;

  const showPad = () => setAcceptedReviewKey(reviewKey);
  const showReview = () => setAcceptedReviewKey(null);
  useAndroidBack(showReview, isPadStep);

  return { isReviewStep, isPadStep, showPad, showReview, onDamageLayout: damage.onLayout };
}
