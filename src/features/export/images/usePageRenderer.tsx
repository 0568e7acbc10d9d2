import { createRef, useRef, useState, type ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';
import { useServices } from '@/services/services';
import { PAGE_COLORS, PAGE_MARGIN, QUOTE_BAR_WIDTH } from '../formats/pageStyle';
import { PAPER_DIMENSIONS, type PaperSize } from '../formats/paper';
import type { Slice } from './pagination';
import type { Strip } from './strips';
import { StripView } from './StripView';
import type { PageRenderer } from './writeImages';

const IMAGE_WIDTH = 1080;

/** A page is laid out at exactly the pixels of its image, so that the capture is not resampled. */
function getScale(paperSize: PaperSize): number {
  return IMAGE_WIDTH / PixelRatio.get() / PAPER_DIMENSIONS[paperSize].width;
}

function SliceView({ slice, scale }: { slice: Slice<Strip>; scale: number }): ReactElement {
  const { strip, gapBefore, offset, height } = slice;
  const { quoteIndents, continuedQuoteIndents, isRightToLeft } = strip.item;
  return (
    <View style={{ paddingTop: gapBefore * scale }}>
      {quoteIndents.map((indent, index) => (
        <View
          key={index}
          style={{
            position: 'absolute',
            [isRightToLeft ? 'right' : 'left']: indent * scale,
            top: continuedQuoteIndents.includes(indent) ? 0 : gapBefore * scale,
            bottom: 0,
            width: QUOTE_BAR_WIDTH * scale,
            backgroundColor: PAGE_COLORS.rule,
          }}
        />
      ))}
      <View style={{ height: height * scale, overflow: 'hidden' }}>
        <View style={{ position: 'absolute', top: -offset * scale, left: 0, right: 0 }}>
          <StripView strip={strip} scale={scale} />
        </View>
      </View>
    </View>
  );
}

/** `offscreenView` must be rendered for as long as `pageRenderer` is in use. */
export function usePageRenderer(): { pageRenderer: PageRenderer; offscreenView: ReactElement | null } {
  const { viewCapture } = useServices();
  const [offscreenView, setOffscreenView] = useState<ReactElement | null>(null);
  const mountCount = useRef(0);

  /** Resolves when the view that `render` returns has called `onReady`. */
  function mount<Result>(render: (onReady: (result: Result) => void) => ReactElement): Promise<Result> {
    return new Promise((resolve) => {
      // A new key gives new views, each of which reports its layout.
      setOffscreenView(
        <View
          key={mountCount.current++}
          aria-hidden
          style={{ position: 'absolute', top: 0, left: -2 * IMAGE_WIDTH }}
        >
          {render(resolve)}
        </View>,
      );
    });
  }

  const pageRenderer: PageRenderer = {
    measureHeights(strips, paperSize) {
      const scale = getScale(paperSize);
      const heights = new Map<Strip, number>();
      return mount((onReady) => (
        <View style={{ width: (PAPER_DIMENSIONS[paperSize].width - 2 * PAGE_MARGIN) * scale }}>
          {strips.map((strip, index) => (
            <View
              key={index}
              onLayout={({ nativeEvent }) => {
                heights.set(strip, nativeEvent.layout.height / scale);
                if (heights.size === strips.length) onReady(strips.map((other) => heights.get(other) ?? 0));
              }}
            >
              <StripView strip={strip} scale={scale} />
            </View>
          ))}
        </View>
      ));
    },

    async capturePage(slices, paperSize, targetUri) {
      const scale = getScale(paperSize);
      const { width, height } = PAPER_DIMENSIONS[paperSize];
      const size = { width: IMAGE_WIDTH, height: Math.round((IMAGE_WIDTH * height) / width) };
      const pageRef = createRef<View>();
      await mount<void>((onReady) => (
        <View
          ref={pageRef}
          collapsable={false}
          // The native views are mounted in the frame after their layout.
          onLayout={() => requestAnimationFrame(() => onReady())}
          style={{
            width: size.width / PixelRatio.get(),
            height: size.height / PixelRatio.get(),
            padding: PAGE_MARGIN * scale,
            backgroundColor: PAGE_COLORS.paper,
          }}
        >
          {slices.map((slice, index) => (
            <SliceView key={index} slice={slice} scale={scale} />
          ))}
        </View>
      ));
      if (!pageRef.current) throw new Error('The page view was unmounted before its capture');
      await viewCapture.captureJpeg(pageRef.current, size, targetUri);
    },
  };
  return { pageRenderer, offscreenView };
}
