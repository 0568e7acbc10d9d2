import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '@/design/Card';
import { Screen, ScreenFooter, ScrollColumn } from '@/design/Screen';
import { Text } from '@/design/Text';

interface StatusCardProps {
  picture: ReactElement;
  title: string;
  sourceName: string;
  children: ReactNode;
  footer: ReactElement;
}

/** The layout that the running, password and failure states share. */
export function StatusCard({ picture, title, sourceName, children, footer }: StatusCardProps): ReactElement {
  return (
    <Screen>
      <ScrollColumn>
        <View style={styles.center}>
          <Card style={styles.card}>
            <View style={styles.picture}>{picture}</View>
            <View>
              <Text variant="headline" role="heading" isCentered>
                {title}
              </Text>
              <Text color="onSurfaceMuted" isCentered numberOfLines={2} style={styles.sourceName}>
                {sourceName}
              </Text>
            </View>
            {children}
          </Card>
        </View>
      </ScrollColumn>
      <ScreenFooter>{footer}</ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  center: { flexGrow: 1, justifyContent: 'center', paddingTop: theme.spacing.md },
  card: { padding: theme.spacing.xl, gap: theme.spacing.lg, borderRadius: theme.radius.floating },
  picture: { alignItems: 'center', marginTop: theme.spacing.xs },
  sourceName: { marginTop: 2 },
}));
