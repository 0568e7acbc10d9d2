import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { LinkIcon } from 'phosphor-react-native/src/icons/Link';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { TouchableCard } from '@/design/Card';
import { useHasLargeText } from '@/design/fontScale';
import { Icon } from '@/design/Icon';
import { IconTile } from '@/design/IconTile';
import { Text } from '@/design/Text';
import { useMessages } from '@/i18n';
import type { SourceActions } from './useSourceActions';

export function SourceCards({ actions }: { actions: SourceActions }): ReactElement {
  const messages = useMessages().home;
  const hasLargeText = useHasLargeText();
  const tiles = [
    { label: messages.camera, icon: CameraIcon, onPress: actions.openCamera },
    { label: messages.photoLibrary, icon: ImagesIcon, onPress: actions.pickPhoto },
    { label: messages.webUrl, icon: LinkIcon, onPress: actions.openWebUrl },
  ];
  return (
    <View style={styles.sources}>
      <TouchableCard
        aria-label={messages.file}
        accessibilityHint={messages.fileHint}
        onPress={actions.pickFiles}
        style={styles.hero}
      >
        <View style={styles.heroIcon}>
          <Icon glyph={FileTextIcon} size={28} color="onAccent" />
        </View>
        <Text variant="title">{messages.file}</Text>
        <Text variant="meta" color="onSurfaceMuted" isCentered>
          {messages.fileHint}
        </Text>
      </TouchableCard>
      <View style={styles.tiles(hasLargeText)}>
        {tiles.map(({ label, icon, onPress }) => (
          <TouchableCard
            key={label}
            onPress={onPress}
            isStretched={!hasLargeText}
            containerStyle={!hasLargeText && styles.tileCell}
            style={hasLargeText ? styles.row : styles.tile}
          >
            <IconTile glyph={icon} />
            <Text variant="metaStrong" isCentered={!hasLargeText} style={styles.label}>
              {label}
            </Text>
          </TouchableCard>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  sources: { gap: theme.spacing.md, marginTop: theme.spacing.lg },
  hero: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: 26,
    paddingHorizontal: theme.spacing.lg,
    borderRadius: theme.radius.hero,
    borderColor: theme.colors.accentOutline,
  },
  heroIcon: {
    width: 60,
    height: 60,
    marginBottom: 10,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.accent,
  },
  tiles: (isStacked: boolean) => ({ flexDirection: isStacked ? 'column' : 'row', gap: 10 }),
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md, padding: 14 },
  label: { flexShrink: 1 },
  tileCell: { flex: 1 },
  tile: {
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingVertical: theme.spacing.lg,
    paddingHorizontal: theme.spacing.xs,
  },
}));
