import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

const MAX_CONTENT_FONT_SCALE = 2;
const MAX_PINNED_FONT_SCALE = 1.3;
/** Below this scaled width, a secondary action has room for its icon or its label, not both. */
const MIN_REGULAR_WIDTH = 375;
/** Below this scaled width, a row cannot hold its text beside an icon and an action. */
const MIN_ROW_WIDTH = 270;

const MaxFontScaleContext = createContext(MAX_CONTENT_FONT_SCALE);

/** Marks a region that does not scroll. Its text grows less, so that it leaves room for the content. */
export function PinnedRegion({ children }: { children: ReactNode }): ReactElement {
  return <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

export function useMaxFontScale(): number {
  return use(MaxFontScaleContext);
}

/** Returns the system's font scale as it applies to the text of the calling component. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, useMaxFontScale());
}

/** Returns the window width that would hold the same amount of text at the default text size. */
function useScaledWidth(): number {
  return useWindowDimensions().width / useFontScale();
}

export function useIsNarrow(): boolean {
  return useScaledWidth() < MIN_REGULAR_WIDTH;
}

/** Tells whether the text is so large for the window that rows must stack. */
export function useHasLargeText(): boolean {
  return useScaledWidth() < MIN_ROW_WIDTH;
}
