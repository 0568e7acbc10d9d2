import { router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import { InfinityIcon } from 'phosphor-react-native/src/icons/Infinity';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { Chip } from '@/design/Chip';
import { DocumentCard } from '@/design/DocumentCard';
import { Icon } from '@/design/Icon';
import { PrivacyLine } from '@/design/PrivacyLine';
import { Screen, ScrollColumn } from '@/design/Screen';
import { ScreenTitle } from '@/design/ScreenTitle';
import { useTabBarClearance } from '@/design/TabBar';
import { Text } from '@/design/Text';
import { TextLink } from '@/design/TextLink';
import { FREE_DAILY_LIMIT } from '@/domain/plan';
import { BatchLink } from '@/features/batch/BatchLink';
import { ExtractionCard } from '@/features/history/ExtractionCard';
import { useNow, useRemainingCount } from '@/features/upgrade/usePlan';
import { useMessages } from '@/i18n';
import { useStorage } from '@/storage/storage';
import { SourceCards } from './SourceCards';
import { useSourceActions } from './useSourceActions';

const RECENT_COUNT = 3;

function Counter(): ReactElement {
  const messages = useMessages().home;
  const remainingCount = useRemainingCount();
  if (remainingCount === null)
    return <Chip isLarge tone="accent" icon={InfinityIcon} label={messages.unlimited} />;
  const label = messages.remaining(remainingCount, FREE_DAILY_LIMIT);
  return <Chip isLarge tone={remainingCount === 0 ? 'warning' : 'accent'} label={label} />;
}

function Section(props: { title: string; action?: ReactElement; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.sectionHeader}>
        <Text variant="title" role="heading">
          {props.title}
        </Text>
        {props.action}
      </View>
      <View style={styles.cards}>{props.children}</View>
    </View>
  );
}

export function HomeScreen(): ReactElement {
  const messages = useMessages();
  const actions = useSourceActions();
  const now = useNow();
  const summaries = useStore(useStorage().extractions.list, (list) => list.summaries);

  return (
    <Screen>
      <ScrollColumn bottomPadding={useTabBarClearance()}>
        <ScreenTitle title={messages.tabs.extract} trailing={<Counter />} />
        <PrivacyLine text={messages.home.privacy} />
        <BatchLink />
        <SourceCards actions={actions} />
        {summaries.length === 0 ? (
          <Section title={messages.home.sampleHeading}>
            <DocumentCard
              icon={FilePdfIcon}
              title={messages.home.sampleTitle}
              subtitle={messages.home.sampleHint}
              trailing={<Icon glyph={CaretRightIcon} size={16} color="onSurfaceMuted" />}
              onPress={actions.openSample}
            />
          </Section>
        ) : (
          <Section
            title={messages.home.recent}
            action={<TextLink label={messages.home.seeAll} onPress={() => router.navigate('/history')} />}
          >
            {summaries.slice(0, RECENT_COUNT).map((summary) => (
              <ExtractionCard key={summary.id} summary={summary} now={now} />
            ))}
          </Section>
        )}
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { marginTop: 14 },
  sectionHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: theme.sizes.touchTarget,
  },
  cards: { gap: theme.spacing.sm },
}));
