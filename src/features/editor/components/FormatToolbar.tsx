import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { ArrowUUpRightIcon } from 'phosphor-react-native/src/icons/ArrowUUpRight';
import { CaretLineDownIcon } from 'phosphor-react-native/src/icons/CaretLineDown';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { ListNumbersIcon } from 'phosphor-react-native/src/icons/ListNumbers';
import { TextBIcon } from 'phosphor-react-native/src/icons/TextB';
import { TextHIcon } from 'phosphor-react-native/src/icons/TextH';
import { TextItalicIcon } from 'phosphor-react-native/src/icons/TextItalic';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';
import type { IconGlyph } from '@/design/Icon';
import { IconButton } from '@/design/IconButton';
import { useMessages } from '@/i18n';
import type { Format, SurfaceCommand, SurfaceState } from '../surface/protocol';
import { ToolbarRow } from './ToolbarRow';

const FORMAT_ICONS: [Format, IconGlyph][] = [
  ['bold', TextBIcon],
  ['italic', TextItalicIcon],
  ['heading', TextHIcon],
  ['bulletList', ListBulletsIcon],
  ['orderedList', ListNumbersIcon],
];

interface FormatToolbarProps {
  /** Null while the surface loads. */
  state: SurfaceState | null;
  isKeyboardVisible: boolean;
  onCommand: (command: SurfaceCommand) => void;
}

export function FormatToolbar({ state, isKeyboardVisible, onCommand }: FormatToolbarProps): ReactElement {
  const { toolbar } = useMessages().editor;
  return (
    <View style={styles.toolbar}>
      <ToolbarRow label={toolbar.label}>
        {FORMAT_ICONS.map(([format, glyph]) => (
          <IconButton
            key={format}
            glyph={glyph}
            label={toolbar[format]}
            isActive={state?.activeFormats.includes(format) ?? false}
            // A table cell holds no headings or lists.
            isDisabled={!state || (state.isInTable && format !== 'bold' && format !== 'italic')}
            onPress={() => onCommand({ type: 'toggleFormat', format })}
          />
        ))}
        <IconButton
          glyph={ArrowUUpLeftIcon}
          label={toolbar.undo}
          isRepeatable
          isDisabled={!state?.canUndo}
          onPress={() => onCommand({ type: 'undo' })}
        />
        <IconButton
          glyph={ArrowUUpRightIcon}
          label={toolbar.redo}
          isRepeatable
          isDisabled={!state?.canRedo}
          onPress={() => onCommand({ type: 'redo' })}
        />
        {isKeyboardVisible && (
          <IconButton
            glyph={CaretLineDownIcon}
            label={toolbar.hideKeyboard}
            onPress={() => void KeyboardController.dismiss()}
          />
        )}
      </ToolbarRow>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({ toolbar: { paddingVertical: theme.spacing.xs } }));
