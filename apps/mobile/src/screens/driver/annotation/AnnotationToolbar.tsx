import { ANNOTATION_COLOURS, MAX_NAME_LENGTH } from '@tiedown/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { type PressHandler, Touchable } from '@/components/Touchable';
import { FIXED_LAYOUT_FONT_SCALE, type Palette, RADIUS, SIZE, useStyles } from '@/constants/theme';

import type { ShapeEditing } from './useShapeEditing';

const TOOLS = [
  { tool: 'arrow', icon: 'arrow-top-right' },
  { tool: 'circle', icon: 'circle-outline' },
  { tool: 'freehand', icon: 'gesture' },
  { tool: 'text', icon: 'format-text' },
] as const;

interface AnnotationToolbarProps {
  editing: ShapeEditing;
  isFinishing: boolean;
  onDone: PressHandler;
}

export function AnnotationToolbar({ editing, isFinishing, onDone }: AnnotationToolbarProps) {
  const { t } = useTranslation(['capture', 'common']);
  const styles = useStyles(createStyles);

  if (editing.text !== undefined) {
    return (
      <TextField
        label={t('annotation.text')}
        value={editing.text}
        onChangeText={editing.changeText}
        onSubmitEditing={editing.finishText}
        autoFocus
        returnKeyType="done"
        maxLength={MAX_NAME_LENGTH}
        trailing={
          <IconButton
            icon="check"
            color="primary"
            label={t('annotation.finishText')}
            onPress={editing.finishText}
          />
        }
      />
    );
  }

  return (
    <>
      <View style={styles.row}>
        {ANNOTATION_COLOURS.map(({ name, colour }) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`annotation.colour.${name}`)}
            aria-checked={colour === editing.colour}
            onPress={() => editing.setColour(colour)}
            style={styles.colour}
          >
            <View
              style={[
                styles.swatch,
                colour === editing.colour && styles.selectedSwatch,
                { backgroundColor: colour },
              ]}
            />
          </Touchable>
        ))}
        <IconButton
          icon="undo"
          label={t('annotation.undo')}
          isDisabled={!editing.canUndo}
          onPress={editing.undoShape}
        />
      </View>
      <View role="radiogroup" style={styles.row}>
        {TOOLS.map(({ tool, icon }) => {
          const isSelected = tool === editing.tool;
          const color = isSelected ? 'primary' : 'textSecondary';

          return (
            <Touchable
              key={tool}
              role="radio"
              aria-label={t(`annotation.tool.${tool}`)}
              aria-checked={isSelected}
              onPress={() => editing.setTool(tool)}
              style={[styles.tool, isSelected && styles.selectedTool]}
            >
              <Icon name={icon} color={color} />
              <Text
                variant="caption"
                weight="semibold"
                color={color}
                maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
              >
                {t(`annotation.tool.${tool}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Button label={t('common:actions.done')} isLoading={isFinishing} onPress={onDone} />
    </>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', justifyContent: 'space-between' },
    colour: {
      width: SIZE.touchTarget,
      height: SIZE.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    swatch: {
      width: 26,
      height: 26,
      borderWidth: 1,
      borderColor: palette.borderStrong,
      borderRadius: RADIUS.pill,
    },
    selectedSwatch: {
      outlineStyle: 'solid',
      outlineWidth: 2,
      outlineOffset: 3,
      outlineColor: palette.textPrimary,
    },
    tool: {
      flexGrow: 1,
      minHeight: SIZE.button,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.card,
    },
    selectedTool: { backgroundColor: palette.primaryContainer },
  });
