import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { useLocaleTag } from '@/i18n';
import { Text } from './Text';

export function SectionLabel({ label }: { label: string }): ReactElement {
  const localeTag = useLocaleTag();
  return (
    <Text variant="label" color="onSurfaceMuted" style={styles.label}>
      {label.toLocaleUpperCase(localeTag)}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  label: { marginLeft: theme.spacing.xs, marginBottom: theme.spacing.sm },
}));
