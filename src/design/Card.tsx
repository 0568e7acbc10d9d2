import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.card, style]} {...props} />;
}

export function TouchableCard({ style, ...props }: TouchableProps): ReactElement {
  return <Touchable style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create((theme) => ({
  card: {
    backgroundColor: theme.colors.surface,
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors.outline,
    boxShadow: theme.shadows.card,
  },
}));
