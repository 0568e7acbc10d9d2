import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { useState, type ReactElement } from 'react';
import { Button } from '@/design/Button';
import { ButtonRow } from '@/design/ButtonRow';
import { IconButton } from '@/design/IconButton';
import { IconTile } from '@/design/IconTile';
import { goBack } from '@/design/navigation';
import { PrivacyLine } from '@/design/PrivacyLine';
import { TextField } from '@/design/TextField';
import { useMessages } from '@/i18n';
import { StatusCard } from './StatusCard';

interface PasswordPromptProps {
  sourceName: string;
  /** The last attempt used a password, and it did not open the PDF. */
  isIncorrect: boolean;
  onSubmit: (password: string) => void;
}

export function PasswordPrompt({ sourceName, isIncorrect, onSubmit }: PasswordPromptProps): ReactElement {
  const messages = useMessages();
  const [password, setPassword] = useState('');
  const [isRevealed, setIsRevealed] = useState(false);

  function submitPassword(): void {
    if (password !== '') onSubmit(password);
  }

  return (
    <StatusCard
      picture={<IconTile glyph={LockKeyIcon} size="large" />}
      title={messages.extract.passwordTitle}
      sourceName={sourceName}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={messages.common.back} onPress={goBack} />
          <Button label={messages.extract.unlock} isDisabled={password === ''} onPress={submitPassword} />
        </ButtonRow>
      }
    >
      <TextField
        label={messages.extract.passwordLabel}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
        error={isIncorrect && password === '' ? messages.errors.BAD_PASSWORD.title : null}
        secureTextEntry={!isRevealed}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        trailing={
          <IconButton
            glyph={isRevealed ? EyeSlashIcon : EyeIcon}
            color="onSurfaceMuted"
            label={isRevealed ? messages.extract.hidePassword : messages.extract.showPassword}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        }
      />
      <PrivacyLine text={messages.extract.passwordHint} isCentered />
    </StatusCard>
  );
}
