import { type ReactNode, useContext, useImperativeHandle, useRef } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { ScrollToViewContext } from '@/components/Screen';

import { useTextBinding } from './useTextBinding';

interface ValueBinding {
  value: never;
  onChange: (value: unknown) => void;
  error: string | undefined;
}

interface ValueFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  children: (binding: ValueBinding) => ReactNode;
}

/**
 * Connects a control with no keyboard focus to the form field `name`. A failed submit calls `focus`
 * on the first invalid field, which here scrolls the control into view.
 */
export function ValueField<Values extends FieldValues, Output>({
  control,
  name,
  children,
}: ValueFieldProps<Values, Output>) {
  const { ref, value, onChangeText, error } = useTextBinding(control, name);
  const scrollToView = useContext(ScrollToViewContext);
  const viewRef = useRef<View>(null);

  useImperativeHandle(ref, () => ({
    focus() {
      if (viewRef.current) scrollToView?.(viewRef.current);
    },
  }));

  return (
    <View ref={viewRef} collapsable={false}>
      {children({ value, onChange: onChangeText, error })}
    </View>
  );
}
