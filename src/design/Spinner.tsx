import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import type { ColorName } from './tokens';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
  /** Omitted where the text beside the spinner says what is happening. */
  label?: string;
}

export function Spinner({ color = 'accent', size = 'small', label }: SpinnerProps): ReactElement {
  const { theme } = useUnistyles();
  return (
    <ActivityIndicator aria-label={label} aria-hidden={!label} color={theme.colors[color]} size={size} />
  );
}
