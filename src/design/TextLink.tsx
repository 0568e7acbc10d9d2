import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from './Text';
import type { ColorName } from './tokens';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  color?: ColorName;
  onPress: () => void;
}

/** A small text action with a full-size touch target. */
export function TextLink({ label, color = 'onAccentContainer', onPress }: TextLinkProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Text variant="metaStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  link: {
    minWidth: theme.sizes.touchTarget,
    minHeight: theme.sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
