import Constants from 'expo-constants';
import { router } from 'expo-router';
import { CodeIcon } from 'phosphor-react-native/src/icons/Code';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { ScanIcon } from 'phosphor-react-native/src/icons/Scan';
import { ScrollIcon } from 'phosphor-react-native/src/icons/Scroll';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ListGroup } from '@/design/ListGroup';
import { ListRow } from '@/design/ListRow';
import { Screen, ScrollColumn } from '@/design/Screen';
import { ScreenTitle } from '@/design/ScreenTitle';
import { useTabBarClearance } from '@/design/TabBar';
import { Text } from '@/design/Text';
import { getDefaultExportFormat, getOcrDpi } from '@/domain/plan';
import { openLegalDocument } from '@/features/legal/LegalScreen';
import { usePlan } from '@/features/upgrade/usePlan';
import { useMessages } from '@/i18n';
import { getLanguageName } from './languageNames';
import { OriginalsGroup } from './OriginalsGroup';
import { PlanGroup } from './PlanGroup';
import { useSettings } from './useSettings';

export function SettingsScreen(): ReactElement {
  const { settings: messages, common, legal, tabs } = useMessages();
  const plan = usePlan();
  const [settings] = useSettings();

  return (
    <Screen>
      <ScrollColumn bottomPadding={useTabBarClearance()}>
        <ScreenTitle title={tabs.settings} />
        <View style={styles.groups}>
          <PlanGroup />
          <ListGroup label={messages.extractionSection}>
            <ListRow
              icon={ScanIcon}
              title={messages.ocrQuality}
              value={messages.ocrQualityNames[getOcrDpi(plan, settings)]}
              onPress={() => router.navigate('/ocr-quality')}
            />
            <ListRow
              icon={TranslateIcon}
              title={messages.ocrLanguage}
              value={
                settings.ocrLanguage === null ? messages.automatic : getLanguageName(settings.ocrLanguage)
              }
              onPress={() => router.navigate('/ocr-language')}
            />
            <ListRow
              icon={ExportIcon}
              title={messages.defaultExport}
              value={common.formatNames[getDefaultExportFormat(plan, settings)]}
              onPress={() => router.navigate('/default-export')}
            />
          </ListGroup>
          <OriginalsGroup />
          <ListGroup label={messages.privacySection}>
            <ListRow
              icon={ShieldCheckIcon}
              tone="success"
              title={messages.privacyTitle}
              subtitle={messages.privacyStatement}
            />
            <ListRow
              icon={TrashIcon}
              tone="error"
              title={messages.clearHistory}
              onPress={() => router.navigate('/clear-history')}
            />
          </ListGroup>
          <ListGroup label={messages.aboutSection}>
            <ListRow icon={ScrollIcon} title={legal.terms.title} onPress={() => openLegalDocument('terms')} />
            <ListRow
              icon={LockSimpleIcon}
              title={legal.privacy.title}
              onPress={() => openLegalDocument('privacy')}
            />
            <ListRow icon={CodeIcon} title={messages.licences} onPress={() => router.navigate('/licences')} />
          </ListGroup>
          <Text variant="meta" color="onSurfaceMuted" isCentered>
            {messages.version(Constants.expoConfig?.version ?? '')}
          </Text>
        </View>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  groups: { gap: theme.spacing.xl, marginTop: theme.spacing.sm },
}));
