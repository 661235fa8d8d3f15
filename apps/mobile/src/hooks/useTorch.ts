import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { HeaderAction } from '@/components/Header';

/** Returns the torch's state, and the header action that toggles it. */
export function useTorch() {
  const { t } = useTranslation('capture');
  const [isTorchOn, setIsTorchOn] = useState(false);

  const torchAction: HeaderAction = {
    icon: isTorchOn ? 'flashlight-off' : 'flashlight',
    label: t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn'),
    onPress: () => setIsTorchOn(!isTorchOn),
  };

  return { isTorchOn, torchAction };
}
