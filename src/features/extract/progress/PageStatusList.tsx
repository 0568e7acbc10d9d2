import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Chip } from '@/design/Chip';
import { DividedList } from '@/design/DividedList';
import { StatusMark } from '@/design/StatusMark';
import { Text } from '@/design/Text';
import { useMessages } from '@/i18n';
import type { ProgressSnapshot } from '../progressTracker';

const VISIBLE_ROW_COUNT = 5;

/** The pages around the one being read, each with its status and method. */
export function PageStatusList({ progress }: { progress: ProgressSnapshot }): ReactElement {
  const messages = useMessages();
  const { pages, currentIndex } = progress;
  const centeredIndex = currentIndex - Math.floor(VISIBLE_ROW_COUNT / 2);
  const firstIndex = Math.max(0, Math.min(centeredIndex, pages.length - VISIBLE_ROW_COUNT));

  return (
    <View style={styles.list}>
      <DividedList>
        {pages.slice(firstIndex, firstIndex + VISIBLE_ROW_COUNT).map((page, rowIndex) => {
          const name = messages.common.page(firstIndex + rowIndex + 1);
          const status = page?.state ?? 'queued';
          const methodName = page && messages.common.method[page.method];
          const label = [name, methodName, messages.extract.status[status]].filter(Boolean).join(', ');
          return (
            <View key={rowIndex} accessible aria-label={label} style={styles.row}>
              <StatusMark status={status} />
              <Text style={styles.name}>{name}</Text>
              {methodName && <Chip label={methodName} tone={page.method === 'ocr' ? 'accent' : 'plain'} />}
            </View>
          );
        })}
      </DividedList>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  list: {
    paddingHorizontal: 14,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surfaceMuted,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    minHeight: 45,
    paddingVertical: theme.spacing.sm,
  },
  name: { flex: 1 },
}));
