import { Image } from 'expo-image';
import { ImageBrokenIcon } from 'phosphor-react-native/src/icons/ImageBroken';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { PinnedRegion } from '@/design/fontScale';
import { IconTile } from '@/design/IconTile';
import { Spinner } from '@/design/Spinner';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import type { DoubtfulWord, PageResult } from '@/domain/model';
import { fitSize, type Size } from '@/domain/size';
import { useMessages } from '@/i18n';
import { usePageImage, type PageSource } from './usePageImage';
import { ZoomableView } from './ZoomableView';

/** The proportions of a page until its image has loaded. */
const A4_SIZE = { width: 210, height: 297 };

interface OriginalPageProps {
  source: PageSource;
  page: PageResult;
  size: Size;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

function WordMark({ word, paperSize }: { word: DoubtfulWord; paperSize: Size }): ReactElement {
  const frame = {
    left: word.left * paperSize.width,
    top: word.top * paperSize.height,
    width: word.width * paperSize.width,
    height: word.height * paperSize.height,
  };
  return <View testID="doubtfulWord" style={[styles.mark, frame]} />;
}

export function OriginalPage({
  source,
  page,
  size,
  isZoomed,
  onZoomChange,
}: OriginalPageProps): ReactElement {
  const messages = useMessages();
  const image = usePageImage(source, page.index);
  const [imageSize, setImageSize] = useState<Size>(A4_SIZE);
  const paperSize = fitSize(imageSize, size, spacing.md);

  return (
    <ZoomableView size={size} contentSize={paperSize} isZoomed={isZoomed} onZoomChange={onZoomChange}>
      <View style={[styles.paper, paperSize]}>
        {image.status === 'loading' && <Spinner label={messages.common.loading} />}
        {image.status === 'failed' && (
          <PinnedRegion>
            <IconTile glyph={ImageBrokenIcon} tone="neutral" />
            <Text color="onSurfaceMuted" isCentered style={styles.message}>
              {messages.original.pageFailed}
            </Text>
          </PinnedRegion>
        )}
        {image.status === 'ready' && (
          <>
            <Image
              source={image.uri}
              accessible
              accessibilityLabel={messages.common.page(page.index + 1)}
              // A disk cache would keep the page after its extraction is deleted.
              cachePolicy="none"
              allowDownscaling={false}
              onLoad={({ source: { width, height } }) => setImageSize({ width, height })}
              style={paperSize}
            />
            {page.doubtfulWords.map((word, index) => (
              <WordMark key={index} word={word} paperSize={paperSize} />
            ))}
          </>
        )}
      </View>
    </ZoomableView>
  );
}

const styles = StyleSheet.create((theme) => ({
  paper: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.md,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadows.floating,
  },
  message: { paddingHorizontal: theme.spacing.md },
  mark: { position: 'absolute', borderRadius: 2, opacity: 0.4, backgroundColor: theme.colors.warning },
}));
