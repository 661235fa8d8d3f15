import { Text, type TextProps } from 'react-native';

import { useTextLayout } from './useTextLayout';

/** Copies the text scaling props, which react-native-web ignores, to the attributes that `setFontScale` reads. */
export function ScalableText(props: TextProps) {
  const textRef = useTextLayout(props);
  const dataSet = {
    maxFontScale: props.allowFontScaling === false ? 1 : (props.maxFontSizeMultiplier ?? Infinity),
    minFittedScale: props.adjustsFontSizeToFit ? (props.minimumFontScale ?? 0) : 1,
  };

  return <Text ref={textRef} {...props} {...{ dataSet }} />;
}
