import type { ComponentType, ReactNode } from 'react';

interface ToastifyModule {
  default: ComponentType<{
    config: Record<string, (props: never) => ReactNode>;
    useModal: boolean;
    showProgressBar: boolean;
    topOffset: number;
  }>;
  Toast: {
    show: (options: { type: string; text1: string; visibilityTime: number }) => void;
    hide: () => void;
  };
}

// eslint-disable-next-line @typescript-eslint/no-require-imports -- The package has no declarations, and an import would type-check its source, which has errors.
const toastify = require('toastify-react-native') as ToastifyModule;

export const { default: ToastManager, Toast } = toastify;
