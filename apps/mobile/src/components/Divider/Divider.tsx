import { StyleSheet, View } from 'react-native';

import { type Palette, useStyles } from '@/constants/theme';

export function Divider() {
  return <View style={useStyles(createStyles).line} />;
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    line: { height: 1, backgroundColor: palette.border },
  });
