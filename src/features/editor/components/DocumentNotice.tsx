import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { ScanIcon } from 'phosphor-react-native/src/icons/Scan';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '@/design/IconButton';
import { Notice } from '@/design/Notice';
import { ContentColumn } from '@/design/Screen';
import { useMessages } from '@/i18n';
import { findPagesToCheck } from '../pagesToCheck';
import type { EditorDocument } from '../useEditorDocument';
import { PillButton } from './PillButton';

const MAX_NAMED_PAGE_COUNT = 4;

interface DocumentNoticeProps {
  document: EditorDocument;
  isHidden: boolean;
  wordCount: number | null;
  onOpenOriginal?: (pageIndex: number) => void;
}

/** Says that no text was found, which pages are damaged, or else on which pages OCR is unsure. */
export function DocumentNotice({
  document,
  isHidden,
  wordCount,
  onOpenOriginal,
}: DocumentNoticeProps): ReactElement | null {
  const { notices } = useMessages().editor;
  const [isDismissed, setIsDismissed] = useState(false);
  const { reason, pageIndexes } = useMemo(() => findPagesToCheck(document.pages), [document.pages]);
  const [firstPageIndex] = pageIndexes;
  const isEmpty = document.hasNoText && !wordCount;
  if (isHidden || isDismissed || (!isEmpty && firstPageIndex === undefined)) return null;

  const pageNumbers = pageIndexes.slice(0, MAX_NAMED_PAGE_COUNT).map((index) => index + 1);
  return (
    <ContentColumn>
      <View style={styles.spacing}>
        <Notice
          icon={isEmpty || reason === 'damaged' ? InfoIcon : ScanIcon}
          message={
            isEmpty ? notices.noText : notices[reason](pageNumbers, pageIndexes.length - pageNumbers.length)
          }
          trailing={
            <View style={styles.actions}>
              {onOpenOriginal && firstPageIndex !== undefined && (
                <PillButton
                  label={notices.check}
                  tone="plain"
                  onPress={() => onOpenOriginal(firstPageIndex)}
                />
              )}
              <IconButton
                glyph={XIcon}
                label={notices.dismiss}
                color="onWarningContainer"
                onPress={() => setIsDismissed(true)}
              />
            </View>
          }
        />
      </View>
    </ContentColumn>
  );
}

const styles = StyleSheet.create((theme) => ({
  spacing: { paddingBottom: theme.spacing.md },
  actions: { flexDirection: 'row', alignItems: 'center' },
}));
