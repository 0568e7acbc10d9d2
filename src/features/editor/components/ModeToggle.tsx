import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '@/design/Text';
import { Touchable } from '@/design/Touchable';
import type { EditorMode } from '@/domain/model';
import { useMessages } from '@/i18n';

const MODES: EditorMode[] = ['markdown', 'rich'];
/** The track is drawn this far inside the touch targets. */
const TRACK_INSET = 4;
const SEGMENT_INSET = TRACK_INSET + 3;

interface ModeToggleProps {
  mode: EditorMode;
  onChange: (mode: EditorMode) => void;
}

export function ModeToggle({ mode, onChange }: ModeToggleProps): ReactElement {
  const { editor } = useMessages();
  return (
    <View role="radiogroup" aria-label={editor.mode} style={styles.toggle}>
      <View style={styles.track} />
      {MODES.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === mode}
          aria-label={editor.modes[option]}
          onPress={() => onChange(option)}
          containerStyle={styles.target}
          style={[styles.segment, option === mode && styles.selected]}
        >
          <Text
            variant="metaStrong"
            color={option === mode ? 'onSurface' : 'onSurfaceMuted'}
            numberOfLines={1}
          >
            {editor.modes[option]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  toggle: { flexDirection: 'row', flexShrink: 1, paddingHorizontal: 3 },
  track: {
    position: 'absolute',
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    left: 0,
    right: 0,
    borderRadius: theme.radius.tile,
    borderWidth: 1,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.surfaceMuted,
  },
  target: { flexShrink: 1, paddingVertical: SEGMENT_INSET },
  segment: {
    minHeight: theme.sizes.touchTarget - 2 * SEGMENT_INSET,
    justifyContent: 'center',
    paddingHorizontal: runtime.screen.width < 360 ? 6 : 11,
    borderRadius: 9,
  },
  selected: { backgroundColor: theme.colors.surface, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
}));
