import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useMessages } from '@/i18n';
import { PinnedRegion } from './fontScale';
import { IconButton } from './IconButton';
import { goBack } from './navigation';
import { Text } from './Text';

interface NavigationBarProps {
  title?: string;
  /** Replaces the back button. */
  leading?: ReactElement;
  trailing?: ReactElement;
}

export function NavigationBar({ title, leading, trailing }: NavigationBarProps): ReactElement {
  const messages = useMessages();
  return (
    <View style={styles.bar}>
      {leading ?? <IconButton glyph={CaretLeftIcon} label={messages.common.back} onPress={goBack} />}
      <View style={styles.title}>
        {title !== undefined && (
          <PinnedRegion>
            <Text variant="title" role="heading" numberOfLines={2} isCentered>
              {title}
            </Text>
          </PinnedRegion>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { flexDirection: 'row', alignItems: 'center', padding: theme.spacing.sm, gap: theme.spacing.sm },
  title: { flex: 1 },
  trailing: { minWidth: theme.sizes.touchTarget },
}));
