import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '@/design/IconButton';
import { Text } from '@/design/Text';
import { TextField } from '@/design/TextField';
import { showToast } from '@/design/toast';
import { useMessages } from '@/i18n';
import type { SurfaceCommand } from '../surface/protocol';
import { PillButton } from './PillButton';

const FIELD_PROPS = {
  isLabelHidden: true,
  isOnBackground: true,
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

interface FindBarProps {
  query: string;
  matchCount: number;
  matchIndex: number;
  onChangeQuery: (query: string) => void;
  onCommand: (command: SurfaceCommand) => void;
}

export function FindBar({
  query,
  matchCount,
  matchIndex,
  onChangeQuery,
  onCommand,
}: FindBarProps): ReactElement {
  const { find } = useMessages().editor;
  const [replacement, setReplacement] = useState('');
  const isDisabled = matchCount === 0;
  const stepMatch = (step: 1 | -1): void => onCommand({ type: 'stepMatch', step });

  function replaceAllMatches(): void {
    onCommand({ type: 'replaceAllMatches', replacement });
    showToast('success', find.replaced(matchCount));
  }

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            {...FIELD_PROPS}
            label={find.query}
            placeholder={find.query}
            value={query}
            autoFocus
            selectTextOnFocus
            enterKeyHint="search"
            submitBehavior="submit"
            onChangeText={onChangeQuery}
            onSubmitEditing={() => stepMatch(1)}
            trailing={
              <Text variant="meta" color="onSurfaceMuted" aria-live="polite" style={styles.count}>
                {query && (isDisabled ? find.noMatches : find.position(matchIndex + 1, matchCount))}
              </Text>
            }
          />
        </View>
        <IconButton
          glyph={CaretUpIcon}
          label={find.previous}
          isRepeatable
          isDisabled={isDisabled}
          onPress={() => stepMatch(-1)}
        />
        <IconButton
          glyph={CaretDownIcon}
          label={find.next}
          isRepeatable
          isDisabled={isDisabled}
          onPress={() => stepMatch(1)}
        />
      </View>
      <View style={[styles.row, styles.replaceRow]}>
        <View style={styles.field}>
          <TextField
            {...FIELD_PROPS}
            label={find.replacement}
            placeholder={find.replacement}
            value={replacement}
            enterKeyHint="done"
            onChangeText={setReplacement}
          />
        </View>
        <PillButton
          label={find.replace}
          isRepeatable
          tone="accent"
          isDisabled={isDisabled}
          onPress={() => onCommand({ type: 'replaceMatch', replacement })}
        />
        <PillButton
          label={find.all}
          accessibilityLabel={find.replaceAll}
          tone="accent"
          isDisabled={isDisabled}
          onPress={replaceAllMatches}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    width: '100%',
    maxWidth: theme.sizes.contentWidth,
    alignSelf: 'center',
    gap: 6,
    padding: theme.spacing.sm,
    paddingTop: theme.spacing.xs,
    paddingLeft: theme.spacing.lg,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  replaceRow: { gap: 6, paddingRight: theme.spacing.xs },
  field: { flex: 1 },
  count: { paddingRight: theme.spacing.sm },
}));
