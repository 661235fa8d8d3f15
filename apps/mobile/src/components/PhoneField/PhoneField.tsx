import { formatPhone } from '@tiedown/domain';
import { useState } from 'react';

import { TextField, type TextFieldProps } from '@/components/TextField';

/** Groups the digits of a complete number, except during typing, where that would move the cursor. */
export function PhoneField({ value, onChangeText, onBlur, ...fieldProps }: TextFieldProps) {
  const [isTyping, setIsTyping] = useState(false);

  return (
    <TextField
      keyboardType="phone-pad"
      {...fieldProps}
      value={isTyping ? value : formatPhone(value)}
      onChangeText={(text) => {
        setIsTyping(true);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        setIsTyping(false);
        onBlur?.(event);
      }}
    />
  );
}
