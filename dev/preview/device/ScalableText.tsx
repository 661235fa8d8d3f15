import { Text, TextInput, type TextInputProps, type TextProps } from 'react-native';

import { useTextLayout } from './useTextLayout';

function getMaxFontScale(props: TextProps | TextInputProps): number {
  return props.allowFontScaling === false ? 1 : (props.maxFontSizeMultiplier ?? Infinity);
}

/** Copies the text scaling props, which react-native-web ignores, to the attributes that `setFontScale` reads. */
export function ScalableText(props: TextProps) {
  const textRef = useTextLayout(props);
  const dataSet = {
    maxFontScale: getMaxFontScale(props),
    minFittedScale: props.adjustsFontSizeToFit ? (props.minimumFontScale ?? 0) : 1,
  };

  return <Text ref={textRef} {...props} {...{ dataSet }} />;
}

export function ScalableTextInput(props: TextInputProps) {
  const dataSet = { maxFontScale: getMaxFontScale(props), minFittedScale: 1 };

  return <TextInput {...props} {...{ dataSet }} />;
}
