import { FlashList, useRecyclingState } from '@shopify/flash-list';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { Divider } from '@/design/DividedList';
import { ScrollingEmptyState } from '@/design/EmptyState';
import { Icon } from '@/design/Icon';
import { ListRow } from '@/design/ListRow';
import { NavigationBar } from '@/design/NavigationBar';
import { ContentColumn, Screen } from '@/design/Screen';
import { Spinner } from '@/design/Spinner';
import { Text } from '@/design/Text';
import { useLoadedValue } from '@/design/useLoadedValue';
import { useMessages } from '@/i18n';
import { loadLicenceNotices, type LicensedComponent } from './licenceNotices';

function ComponentRow({
  component,
  paragraphs,
}: {
  component: LicensedComponent;
  paragraphs: string[];
}): ReactElement {
  const { name, licence, paragraphIndexes } = component;
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [name]);
  const hasText = paragraphIndexes.length > 0;
  return (
    <ContentColumn>
      <ListRow
        title={name}
        subtitle={licence || undefined}
        trailing={
          hasText ? (
            <Icon glyph={isExpanded ? CaretUpIcon : CaretDownIcon} size={16} color="onSurfaceMuted" />
          ) : undefined
        }
        onPress={hasText ? () => setIsExpanded(!isExpanded) : undefined}
      />
      {isExpanded && (
        <Text variant="meta" color="onSurfaceMuted" style={styles.text}>
          {paragraphIndexes.map((index) => paragraphs[index]).join('\n\n')}
        </Text>
      )}
      <Divider />
    </ContentColumn>
  );
}

export function LicencesScreen(): ReactElement {
  const { settings, common, startup } = useMessages();
  const notices = useLoadedValue(loadLicenceNotices);
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      <NavigationBar title={settings.licences} />
      {notices.status === 'loading' && <Spinner label={common.loading} />}
      {notices.status === 'failed' && (
        <ScrollingEmptyState
          icon={WarningCircleIcon}
          tone="error"
          title={startup.crashTitle}
          message={startup.crashMessage}
          action={{ label: common.retry, onPress: notices.reload }}
        />
      )}
      {notices.status === 'loaded' && (
        <FlashList
          data={notices.value.components}
          keyExtractor={({ name }) => name}
          renderItem={({ item }) => <ComponentRow component={item} paragraphs={notices.value.paragraphs} />}
          contentContainerStyle={{ paddingBottom: bottom }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({ text: { marginBottom: theme.spacing.lg } }));
