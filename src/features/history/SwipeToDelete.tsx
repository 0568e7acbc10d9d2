import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { StyleSheet } from 'react-native-unistyles';
import { ConfirmDialog } from '@/design/ConfirmDialog';
import { Icon } from '@/design/Icon';
import { Text } from '@/design/Text';
import { useMessages } from '@/i18n';

/** Keeps the card's shadow from being clipped. */
const VISIBLE_OVERFLOW = { overflow: 'visible' } as const;

interface SwipeToDeleteProps {
  title: string;
  onDelete: () => void;
  /** `openConfirmation` opens the confirmation without a swipe. The row must ignore taps while `isSwiped`. */
  children: (row: { openConfirmation: () => void; isSwiped: boolean }) => ReactNode;
}

/** A row that asks whether to delete it once it is swiped to the left. */
export function SwipeToDelete({ title, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const messages = useMessages();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  function closeRow(): void {
    setIsConfirming(false);
    swipeable.current?.close();
  }

  return (
    <>
      <Swipeable
        ref={swipeable}
        containerStyle={VISIBLE_OVERFLOW}
        overshootRight={false}
        rightThreshold={48}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableWillOpen={() => setIsConfirming(true)}
        onSwipeableClose={() => setIsSwiped(false)}
        renderRightActions={() => (
          <View aria-hidden style={styles.action}>
            <Icon glyph={TrashIcon} color="onAccent" />
            <Text variant="metaStrong" color="onAccent">
              {messages.common.delete}
            </Text>
          </View>
        )}
      >
        {children({ openConfirmation: () => setIsConfirming(true), isSwiped })}
      </Swipeable>
      {isConfirming && (
        <ConfirmDialog
          title={messages.history.deleteTitle}
          message={messages.history.deleteMessage(title)}
          confirmLabel={messages.common.delete}
          onCancel={closeRow}
          onConfirm={() => {
            closeRow();
            onDelete();
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  action: {
    minWidth: 80,
    marginLeft: theme.spacing.sm,
    paddingHorizontal: theme.spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.error,
  },
}));
