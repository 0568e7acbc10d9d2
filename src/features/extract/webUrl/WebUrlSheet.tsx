import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { useState, type ReactElement } from 'react';
import { Button } from '@/design/Button';
import { useIsNarrow } from '@/design/fontScale';
import { IconButton } from '@/design/IconButton';
import { PrivacyLine } from '@/design/PrivacyLine';
import { Sheet } from '@/design/Sheet';
import { TextField } from '@/design/TextField';
import { showToast } from '@/design/toast';
import { findWebAddress, parseWebAddress } from '@/domain/webAddress';
import { useMessages } from '@/i18n';
import { useServices } from '@/services/services';
import { useExtractionLauncher } from '../useExtractionLauncher';

export function WebUrlSheet(): ReactElement {
  const messages = useMessages().webUrl;
  const { clipboard } = useServices();
  const { launch } = useExtractionLauncher();
  const isNarrow = useIsNarrow();
  const [address, setAddress] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function changeAddress(text: string): void {
    setAddress(text);
    setIsInvalid(false);
  }

  async function pasteAddress(): Promise<void> {
    const text = (await clipboard.readText().catch(() => '')).trim();
    if (text === '') showToast('info', messages.nothingToPaste);
    else changeAddress(findWebAddress(text) ?? text);
  }

  function submitAddress(): void {
    const url = parseWebAddress(address);
    if (url === null) setIsInvalid(true);
    else launch({ source: { kind: 'url', url } }, 'replace');
  }

  return (
    <Sheet title={messages.title} footer={<Button label={messages.submit} onPress={submitAddress} />}>
      <TextField
        label={messages.label}
        placeholder={messages.placeholder}
        value={address}
        onChangeText={changeAddress}
        onSubmitEditing={submitAddress}
        error={isInvalid ? messages.invalid : null}
        inputMode="url"
        returnKeyType="go"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          isNarrow ? (
            <IconButton
              glyph={ClipboardTextIcon}
              color="onAccentContainer"
              label={messages.paste}
              onPress={pasteAddress}
            />
          ) : (
            <Button variant="text" icon={ClipboardTextIcon} label={messages.paste} onPress={pasteAddress} />
          )
        }
      />
      <PrivacyLine text={messages.hint} />
    </Sheet>
  );
}
