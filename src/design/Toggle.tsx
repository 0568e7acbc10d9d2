import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      isRepeatable
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={styles.track(isOn)}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: { minHeight: theme.sizes.touchTarget, justifyContent: 'center' },
  track: (isOn: boolean) => ({
    width: 48,
    padding: 3,
    alignItems: isOn ? 'flex-end' : 'flex-start',
    borderRadius: theme.radius.round,
    backgroundColor: isOn ? theme.colors.accent : theme.colors.onSurfaceMuted,
  }),
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: theme.colors.onBrand },
}));
