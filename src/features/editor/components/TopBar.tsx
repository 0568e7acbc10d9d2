import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { FileImageIcon } from 'phosphor-react-native/src/icons/FileImage';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '@/design/IconButton';
import { goBack } from '@/design/navigation';
import type { EditorMode } from '@/domain/model';
import { useMessages } from '@/i18n';
import { ModeToggle } from './ModeToggle';

interface TopBarProps {
  mode: EditorMode;
  isFinding: boolean;
  onChangeMode: (mode: EditorMode) => void;
  onToggleFind: () => void;
  onOpenOriginal?: () => void;
}

export function TopBar({
  mode,
  isFinding,
  onChangeMode,
  onToggleFind,
  onOpenOriginal,
}: TopBarProps): ReactElement {
  const { common, editor } = useMessages();
  return (
    <View style={styles.bar}>
      <View style={styles.side(1)}>
        <IconButton glyph={CaretLeftIcon} label={common.back} onPress={goBack} />
      </View>
      <ModeToggle mode={mode} onChange={onChangeMode} />
      <View style={[styles.side(onOpenOriginal ? 2 : 1), styles.trailing]}>
        {onOpenOriginal && (
          <IconButton glyph={FileImageIcon} label={editor.original} onPress={() => onOpenOriginal()} />
        )}
        <IconButton
          glyph={isFinding ? XIcon : MagnifyingGlassIcon}
          label={isFinding ? editor.find.close : editor.find.open}
          onPress={onToggleFind}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: runtime.screen.width < 360 ? theme.spacing.xs : theme.spacing.sm,
    paddingVertical: theme.spacing.xs,
  },
  side: (buttonCount: number) => ({
    flex: 1,
    flexDirection: 'row',
    minWidth: buttonCount * theme.sizes.touchTarget,
  }),
  trailing: { justifyContent: 'flex-end' },
}));
