import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useHasLargeText, useMaxFontScale } from '@/design/fontScale';
import { Text } from '@/design/Text';
import { useMessages } from '@/i18n';

/** Makes one line a full touch target. */
const VERTICAL_INSET = 7;

interface TitleFieldProps {
  title: string;
  onChange: (title: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

/** An input cannot end in an ellipsis, so a `Text` under it sets the height and shows the title at rest. */
export function TitleField({ title, onChange, onFocusChange }: TitleFieldProps): ReactElement {
  const { common, editor } = useMessages();
  const maxFontScale = useMaxFontScale();
  const restingLineCount = useHasLargeText() ? 1 : 2;
  const [isFocused, setIsFocused] = useState(false);

  function changeFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange(hasFocus);
  }

  return (
    <View>
      <Text
        aria-hidden
        color={title ? 'onSurface' : 'onSurfaceMuted'}
        numberOfLines={isFocused ? 4 : restingLineCount}
        style={[styles.title, styles.label, isFocused && title !== '' && styles.invisible]}
      >
        {title || common.untitled}
      </Text>
      <TextInput
        aria-label={editor.title}
        value={title}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        maxFontSizeMultiplier={maxFontScale}
        onChangeText={(text) => onChange(text.replace(/[\r\n]+/g, ' '))}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        style={[styles.title, styles.input, !isFocused && styles.invisible]}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  title: {
    fontSize: 24,
    lineHeight: 30,
    fontWeight: '800',
    letterSpacing: -0.5,
  },
  label: { marginVertical: VERTICAL_INSET },
  input: {
    paddingHorizontal: 0,
    paddingTop: VERTICAL_INSET,
    paddingBottom: VERTICAL_INSET,
    position: 'absolute',
    inset: 0,
    color: theme.colors.onSurface,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // Android treats the colour value 0, which is `transparent`, as no colour set.
  invisible: { color: '#FFFFFF00' },
}));
