import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ScanIcon } from 'phosphor-react-native/src/icons/Scan';
import { useRef, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/design/Button';
import { Chip } from '@/design/Chip';
import { PinnedRegion } from '@/design/fontScale';
import { IconButton } from '@/design/IconButton';
import { MeasuredArea } from '@/design/MeasuredArea';
import { NavigationBar } from '@/design/NavigationBar';
import { Screen, ScreenFooter } from '@/design/Screen';
import { Text } from '@/design/Text';
import type { PageResult } from '@/domain/model';
import { useMessages } from '@/i18n';
import { OriginalPage } from './OriginalPage';
import { PageNumberField } from './PageNumberField';
import type { PageSource } from './usePageImage';

interface OriginalViewerProps {
  source: PageSource;
  pages: PageResult[];
  initialIndex: number;
  /** Offered for a PDF. */
  onReadAgain?: () => void;
}

export function OriginalViewer({
  source,
  pages,
  initialIndex,
  onReadAgain,
}: OriginalViewerProps): ReactElement {
  const messages = useMessages().original;
  const list = useRef<FlatList<PageResult>>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);
  const page = pages[pageIndex];
  const clampIndex = (index: number): number => Math.max(0, Math.min(pages.length - 1, index));

  function showPage(index: number): void {
    setPageIndex(clampIndex(index));
    setZoomedIndex(null);
    list.current?.scrollToIndex({ index: clampIndex(index), animated: false });
  }

  return (
    <Screen>
      <NavigationBar title={messages.title} />
      <PinnedRegion>
        <View style={styles.chips}>
          {page && (
            <Chip label={messages.methods[page.method]} tone={page.method === 'ocr' ? 'accent' : 'plain'} />
          )}
          {page && page.doubtfulWords.length > 0 && (
            <Chip label={messages.doubtfulWords(page.doubtfulWords.length)} tone="warning" />
          )}
        </View>
      </PinnedRegion>
      <MeasuredArea>
        {(size) => (
          <FlatList
            // A new width moves every page, so the list starts again at the current one.
            key={size.width}
            ref={list}
            style={size}
            data={pages}
            tabIndex={0}
            horizontal
            pagingEnabled
            scrollEnabled={zoomedIndex !== pageIndex}
            showsHorizontalScrollIndicator={false}
            initialScrollIndex={pageIndex}
            initialNumToRender={1}
            windowSize={3}
            getItemLayout={(_, index) => ({ index, length: size.width, offset: size.width * index })}
            onScroll={({ nativeEvent }) =>
              setPageIndex(clampIndex(Math.round(nativeEvent.contentOffset.x / size.width)))
            }
            renderItem={({ item }) => (
              <OriginalPage
                isZoomed={zoomedIndex === item.index}
                source={source}
                page={item}
                size={size}
                onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? item.index : null)}
              />
            )}
          />
        )}
      </MeasuredArea>
      <ScreenFooter>
        <View style={styles.pager}>
          <IconButton
            glyph={CaretLeftIcon}
            label={messages.previousPage}
            isRepeatable
            isDisabled={pageIndex === 0}
            onPress={() => showPage(pageIndex - 1)}
          />
          <PageNumberField pageIndex={pageIndex} pageCount={pages.length} onSubmit={showPage} />
          <IconButton
            glyph={CaretRightIcon}
            label={messages.nextPage}
            isRepeatable
            isDisabled={pageIndex === pages.length - 1}
            onPress={() => showPage(pageIndex + 1)}
          />
        </View>
        {onReadAgain && (
          <>
            <Button variant="secondary" icon={ScanIcon} label={messages.readAgain} onPress={onReadAgain} />
            <Text variant="meta" color="onSurfaceMuted" isCentered>
              {messages.readAgainHint}
            </Text>
          </>
        )}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: theme.spacing.sm },
  pager: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
}));
