import type { Member, MessageChannel } from '@tiedown/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Icon } from '@/components/Icon';
import { RadioCards } from '@/components/RadioCards';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import {
  FIXED_LAYOUT_FONT_SCALE,
  type Palette,
  RADIUS,
  SIZE,
  SPACING,
  useStyles,
} from '@/constants/theme';

import { useChannelOptions } from '../shared/useChannelOptions';

interface ChannelButtonProps {
  recipient: Member;
  value: MessageChannel;
  onChange: (channel: MessageChannel) => void;
}

/** Shows the channel of a dispatcher's next message, and opens a sheet to change it. */
export function ChannelButton({ recipient, value, onChange }: ChannelButtonProps) {
  const { t } = useTranslation(['messages', 'common']);
  const styles = useStyles(createStyles);
  const { options } = useChannelOptions(recipient);
  const [isOpen, setIsOpen] = useState(false);
  const channelName = t(`common:messageChannel.${value}`);

  function selectChannel(channel: MessageChannel) {
    setIsOpen(false);
    onChange(channel);
  }

  return (
    <>
      <Touchable
        aria-label={t('thread.channelButton', { channel: channelName })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="label" color="primary" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
          {channelName}
        </Text>
        <Icon name="chevron-down" size={18} color="primary" />
      </Touchable>
      <BottomSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('compose.channel')}>
        <RadioCards
          label={t('compose.channel')}
          options={options}
          value={value}
          onChange={selectChannel}
        />
      </BottomSheet>
    </>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    button: {
      height: SIZE.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACING.md,
      paddingRight: 6,
      borderRadius: RADIUS.sheet,
      backgroundColor: palette.primaryContainer,
    },
  });
