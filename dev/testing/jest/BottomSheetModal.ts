import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';

interface BottomSheetModalProps {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  onDismiss?: () => void;
  children: ReactNode;
}

/** The library's own mock shows a closed sheet's content and never calls `onDismiss`. */
export function BottomSheetModal({ ref, onDismiss, children }: BottomSheetModalProps) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      if (isPresented) onDismiss?.();
    },
  }));

  return isPresented ? children : null;
}
