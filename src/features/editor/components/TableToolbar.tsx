import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useHasLargeText } from '@/design/fontScale';
import { IconButton } from '@/design/IconButton';
import { Text } from '@/design/Text';
import { useMessages } from '@/i18n';
import type { SurfaceCommand, TableAction } from '../surface/protocol';
import { ToolbarRow } from './ToolbarRow';

const GROUPS = [
  { name: 'row', deleteAction: 'deleteRow', addAction: 'addRow' },
  { name: 'column', deleteAction: 'deleteColumn', addAction: 'addColumn' },
] as const;

/** Shown while the cursor is in a table in Rich text mode. */
export function TableToolbar({ onCommand }: { onCommand: (command: SurfaceCommand) => void }): ReactElement {
  const { table } = useMessages().editor;
  const labelVariant = useHasLargeText() ? 'caption' : 'metaStrong';
  const getActionProps = (action: TableAction): { label: string; onPress: () => void } => ({
    label: table[action],
    onPress: () => onCommand({ type: 'editTable', action }),
  });
  return (
    <View style={styles.toolbar}>
      <ToolbarRow label={table.label}>
        {GROUPS.map(({ name, deleteAction, addAction }) => (
          <View key={name} style={styles.group}>
            <IconButton glyph={MinusIcon} isFilled isRepeatable {...getActionProps(deleteAction)} />
            <Text variant={labelVariant} aria-hidden>
              {table[name]}
            </Text>
            <IconButton glyph={PlusIcon} isFilled isRepeatable {...getActionProps(addAction)} />
          </View>
        ))}
        <IconButton glyph={TrashIcon} color="error" {...getActionProps('deleteTable')} />
      </ToolbarRow>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  toolbar: { borderBottomWidth: 1, borderColor: theme.colors.outline },
  group: { flexDirection: 'row', alignItems: 'center' },
}));
