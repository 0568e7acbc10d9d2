import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useCallback, type ReactElement } from 'react';
import { Notice } from '@/design/Notice';
import { Spinner } from '@/design/Spinner';
import { useLoadedValue } from '@/design/useLoadedValue';
import { useMessages } from '@/i18n';
import { useServices } from '@/services/services';
import { ChoiceSheet } from './ChoiceSheet';
import { getLanguageName } from './languageNames';
import { useSettings } from './useSettings';

export function OcrLanguageSheet(): ReactElement {
  const { settings: messages, common } = useMessages();
  const { textRecognizer } = useServices();
  const [settings, updateSettings] = useSettings();
  const tags = useLoadedValue(useCallback(() => textRecognizer.listLanguages(), [textRecognizer]));
  const languages = (tags.status === 'loaded' ? tags.value : [])
    .map((tag) => ({ value: tag, title: getLanguageName(tag) }))
    .sort((left, right) => left.title.localeCompare(right.title));

  return (
    <ChoiceSheet
      title={messages.ocrLanguage}
      choices={[{ value: null, title: messages.automatic, subtitle: messages.automaticHint }, ...languages]}
      selectedValue={settings.ocrLanguage}
      onSelect={(ocrLanguage) => updateSettings({ ocrLanguage })}
    >
      {tags.status === 'loading' && <Spinner label={common.loading} />}
      {tags.status === 'failed' && <Notice icon={WarningIcon} message={messages.languagesUnavailable} />}
    </ChoiceSheet>
  );
}
