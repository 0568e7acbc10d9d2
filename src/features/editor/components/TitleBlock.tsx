import { FileImageIcon } from 'phosphor-react-native/src/icons/FileImage';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { useIsNarrow } from '@/design/fontScale';
import { ContentColumn } from '@/design/Screen';
import { Text } from '@/design/Text';
import type { ColorName } from '@/design/tokens';
import { useMessages } from '@/i18n';
import type { SaveStatus } from '../editSession';
import type { EditorDocument } from '../useEditorDocument';
import { PillButton } from './PillButton';
import { TitleField } from './TitleField';

const STATUS_COLORS: Record<SaveStatus, ColorName> = {
  saved: 'onSuccessContainer',
  pending: 'onSurfaceMuted',
  failed: 'error',
};

interface TitleBlockProps {
  document: EditorDocument;
  wordCount: number | null;
  onFocusChange: (isFocused: boolean) => void;
  onOpenOriginal?: () => void;
}

export function TitleBlock({
  document,
  wordCount,
  onFocusChange,
  onOpenOriginal,
}: TitleBlockProps): ReactElement {
  const { common, editor } = useMessages();
  const { title, status } = useStore(document.session.state);
  const isNarrow = useIsNarrow();
  const hasButton = onOpenOriginal !== undefined;
  const counts = [
    common.pageCount(document.pageCount),
    ...(wordCount === null ? [] : [editor.wordCount(wordCount)]),
  ];
  return (
    <ContentColumn>
      <TitleField
        title={title}
        onChange={(text) => document.session.setTitle(text)}
        onFocusChange={onFocusChange}
      />
      <View style={styles.details(hasButton)}>
        <Text variant="meta" color="onSurfaceMuted" style={styles.counts(hasButton)}>
          {`${counts.join(' · ')} · `}
          <Text variant="meta" color={STATUS_COLORS[status]}>
            {editor.saveStatus[status]}
          </Text>
        </Text>
        {onOpenOriginal && (
          <PillButton
            icon={FileImageIcon}
            label={editor.original}
            isLabelHidden={isNarrow}
            tone="accent"
            onPress={() => onOpenOriginal()}
          />
        )}
      </View>
    </ContentColumn>
  );
}

const styles = StyleSheet.create((theme) => ({
  // The button's touch target is taller than the text, and supplies the spacing itself.
  details: (hasButton: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    marginTop: hasButton ? -theme.spacing.sm : 0,
    paddingBottom: hasButton ? 2 : theme.spacing.md,
  }),
  counts: (hasButton: boolean) => ({ flex: 1, paddingVertical: hasButton ? 6 : 0 }),
}));
