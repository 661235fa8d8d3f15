import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldMessage } from '@/components/FieldMessage';
import { Gradient } from '@/components/Gradient';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import {
  MAX_FONT_SCALE,
  type Palette,
  RADIUS,
  SIZE,
  SPACING,
  TEXT_VARIANTS,
  useFontScale,
  useIsNarrow,
  usePalette,
  useStyles,
} from '@/constants/theme';

import { ChannelButton } from './ChannelButton';
import { QuickReplies } from './QuickReplies';
import { type ComposerOptions, useComposer } from './useComposer';

const MAX_INPUT_HEIGHT = 134;

export function Composer(options: ComposerOptions) {
  const { t } = useTranslation('messages');
  const styles = useStyles(createStyles);
  const palette = usePalette();
  const isNarrow = useIsNarrow();
  const { control, sendDraft, sendQuickReply } = useComposer(options);
  const { field: channel } = useController({ control, name: 'channel' });
  const { field: body, fieldState } = useController({ control, name: 'body' });
  const hasText = body.value.trim() !== '';
  const error = hasText ? fieldState.error?.message : undefined;

  // An explicit height collapses the field to one line as soon as its text is sent.
  const fontScale = useFontScale();
  const singleLineHeight = SIZE.touchTarget + TEXT_VARIANTS.body.lineHeight * (fontScale - 1);

  const channelButton = !options.isReply && (
    <ChannelButton
      recipient={options.recipient}
      value={channel.value}
      onChange={channel.onChange}
    />
  );

  return (
    <>
      {isNarrow && channelButton && <View style={styles.row}>{channelButton}</View>}
      {options.isReply && !hasText && <QuickReplies onSend={sendQuickReply} />}
      <FieldMessage error={error} />
      <View style={styles.row}>
        {!isNarrow && channelButton}
        <TextInput
          multiline
          aria-label={t('thread.field')}
          placeholder={t('thread.field')}
          value={body.value}
          onChangeText={body.onChange}
          placeholderTextColor={palette.textSecondary}
          selectionColor={palette.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.input,
            Boolean(error) && styles.invalidInput,
            body.value === '' && { height: singleLineHeight },
          ]}
        />
        <Touchable
          aria-label={t('thread.send')}
          disabled={!hasText}
          onPress={sendDraft}
          style={styles.sendButton}
        >
          {hasText && <Gradient radius={RADIUS.sheet} />}
          <Icon name="send" size={22} color={hasText ? 'onGradient' : 'textSecondary'} />
        </Touchable>
      </View>
    </>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
    input: {
      ...TEXT_VARIANTS.body,
      flex: 1,
      minWidth: 0,
      minHeight: SIZE.touchTarget,
      maxHeight: MAX_INPUT_HEIGHT,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.md,
      paddingBottom: SPACING.md,
      borderWidth: 1,
      borderColor: palette.borderStrong,
      borderRadius: RADIUS.sheet,
      color: palette.textPrimary,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    invalidInput: { borderColor: palette.danger },
    sendButton: {
      width: SIZE.touchTarget,
      height: SIZE.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.sheet,
      backgroundColor: palette.neutralContainer,
    },
  });
