import { useState } from 'react';

import { TextField, type TextFieldProps } from '@/components/TextField';

import { parseTypedNumber } from './parseTypedNumber';

export interface NumberFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText'
> {
  value: number | null | undefined;
  /** Receives null for empty text and NaN for text that is not a number, which a schema rejects. */
  onChange: (value: number | null) => void;
}

export function NumberField({ value = null, onChange, ...fieldProps }: NumberFieldProps) {
  const [typedText, setTypedText] = useState('');

  // The typed text stays while it denotes `value`, so that "4." can become "4.1".
  const text = Object.is(parseTypedNumber(typedText), value) ? typedText : String(value ?? '');

  function changeText(nextText: string) {
    setTypedText(nextText);
    onChange(parseTypedNumber(nextText));
  }

  return (
    <TextField keyboardType="decimal-pad" {...fieldProps} value={text} onChangeText={changeText} />
  );
}
