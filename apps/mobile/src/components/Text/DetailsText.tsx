import isEqual from 'lodash/isEqual';
import { Fragment, useContext, useState } from 'react';
import { StyleSheet, Text, type TextLayoutEvent, type TextProps } from 'react-native';

import { DETAIL_SEPARATOR } from '@/formatting/joinDetails';
import { preventLineBreaks } from '@/formatting/preventLineBreaks';

import { listDanglingSeparators } from './listDanglingSeparators';
import { NativeTextContext } from './NativeTextContext';

/** A detail such as "49 vehicles" fits a line of a small phone at the largest text size. */
const MAX_UNBROKEN_DETAIL_LENGTH = 11;

const TRAILING_SEPARATOR = `\u00A0${DETAIL_SEPARATOR} `;

/** Keeps a short detail on one line, and the count that starts a longer one beside its noun. */
function limitLineBreaks(detail: string): string {
  return detail.length <= MAX_UNBROKEN_DETAIL_LENGTH
    ? preventLineBreaks(detail)
    : detail.replace(/^\d{1,2} /, preventLineBreaks);
}

/** Draws `details` with separators between them, except where a line break already separates two. */
export function DetailsText({ details, ...textProps }: TextProps & { details: string[] }) {
  const { NativeText } = useContext(NativeTextContext);
  const [hiddenIndexes, setHiddenIndexes] = useState<number[]>([]);

  function hideDanglingSeparators({ nativeEvent }: TextLayoutEvent) {
    const indexes = listDanglingSeparators(nativeEvent.lines.map(({ text }) => text));
    if (!isEqual(indexes, hiddenIndexes)) setHiddenIndexes(indexes);
  }

  return (
    <NativeText {...textProps} onTextLayout={hideDanglingSeparators}>
      {details.map((detail, index) => (
        <Fragment key={index}>
          {limitLineBreaks(detail)}
          {index < details.length - 1 && (
            <Text style={hiddenIndexes.includes(index) && styles.hidden}>{TRAILING_SEPARATOR}</Text>
          )}
        </Fragment>
      ))}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  // The separator keeps its width, so the lines stay as measured. Android ignores a transparent colour.
  hidden: { opacity: 0 },
});
