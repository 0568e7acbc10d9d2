import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/design/Icon';
import { Text } from '@/design/Text';
import { Touchable } from '@/design/Touchable';
import { MAX_CAMERA_PAGE_COUNT } from '@/domain/source';
import { useMessages } from '@/i18n';
import type { CapturedPage } from './savedPages';
import { RotatedPhoto } from './RotatedPhoto';

const THUMBNAIL_SIZE = { width: 52, height: 70 };

interface PageStripProps {
  pages: CapturedPage[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  onAdd: () => void;
}

export function PageStrip({ pages, selectedIndex, onSelect, onAdd }: PageStripProps): ReactElement {
  const { camera, common } = useMessages();
  const scrollView = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => selectedIndex === pages.length - 1 && scrollView.current?.scrollToEnd()}
    >
      <View style={styles.strip}>
        {pages.map((page, index) => (
          <Touchable
            key={page.photo.uri}
            role="radio"
            aria-label={common.page(index + 1)}
            aria-checked={index === selectedIndex}
            onPress={() => onSelect(index)}
            style={[styles.thumbnail, index === selectedIndex && styles.selected]}
          >
            <RotatedPhoto page={page} size={THUMBNAIL_SIZE} />
          </Touchable>
        ))}
        {pages.length < MAX_CAMERA_PAGE_COUNT && (
          <Touchable isStretched onPress={onAdd} style={styles.add}>
            <Icon glyph={PlusIcon} size={18} />
            <Text variant="metaStrong">{camera.addPage}</Text>
          </Touchable>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: { flexDirection: 'row', gap: theme.spacing.sm },
  thumbnail: { overflow: 'hidden', borderRadius: 10, borderWidth: 3, borderColor: theme.colors.outline },
  selected: { borderColor: theme.colors.accent },
  add: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: theme.spacing.lg,
    borderRadius: 10,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: theme.colors.onSurfaceMuted,
  },
}));
