import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { FolderSimpleIcon } from 'phosphor-react-native/src/icons/FolderSimple';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/design/Button';
import { ButtonRow } from '@/design/ButtonRow';
import { useHasLargeText, useIsNarrow } from '@/design/fontScale';
import { Notice } from '@/design/Notice';
import { ProgressBar } from '@/design/ProgressBar';
import { Spinner } from '@/design/Spinner';
import { Text } from '@/design/Text';
import { TextField } from '@/design/TextField';
import type { ExportFormat } from '@/domain/model';
import { useMessages } from '@/i18n';
import { useServices } from '@/services/services';
import type { Destination } from './runExport';
import type { ExportState } from './useExport';

const MAX_EXAMPLE_COUNT = 5;

interface ExportActionsProps {
  state: ExportState;
  format: ExportFormat;
  fileName: string;
  onChangeFileName: (fileName: string) => void;
  onStart: (destination: Destination) => void;
  onCancel: () => void;
}

function ExportProgress({ fraction, onCancel }: { fraction: number; onCancel: () => void }): ReactElement {
  const messages = useMessages();
  return (
    <View>
      <View style={styles.progressLabel}>
        <Spinner />
        <Text variant="bodyMedium" style={styles.progressText}>
          {messages.export.preparing}
        </Text>
        <Button variant="text" label={messages.common.cancel} onPress={onCancel} />
      </View>
      <View style={styles.progressBar}>
        <ProgressBar fraction={fraction} label={messages.export.preparing} />
      </View>
    </View>
  );
}

/** The footer of the Export sheet, in each state of an export. */
export function ExportActions(props: ExportActionsProps): ReactElement {
  const { state, format, fileName, onChangeFileName, onStart, onCancel } = props;
  const { common, export: messages } = useMessages();
  const { permissions } = useServices();
  const showsIcons = !useIsNarrow();
  const hasLargeText = useHasLargeText();
  // Stacked buttons and the keyboard together would push the file name off the screen.
  const hidesButtons = useKeyboardState((keyboard) => keyboard.isVisible) && hasLargeText;
  // The buttons stay in place during an export, so that a double tap cannot land on Cancel.
  const isRunning = state.step === 'running';

  if (state.step === 'confirming') {
    const examples = state.missingCharacters.slice(0, MAX_EXAMPLE_COUNT).join(' ');
    return (
      <>
        <Notice icon={WarningCircleIcon} message={messages.missingCharacters(examples)} />
        <ButtonRow>
          <Button variant="secondary" label={common.cancel} onPress={onCancel} />
          <Button label={messages.exportAnyway} onPress={state.confirm} />
        </ButtonRow>
      </>
    );
  }
  return (
    <>
      {state.step === 'failed' && <Notice tone="error" icon={WarningCircleIcon} message={messages.failed} />}
      {state.step === 'photosDenied' && (
        <Notice
          icon={ImagesIcon}
          message={messages.photosDenied}
          trailing={
            <Button variant="text" label={messages.openSettings} onPress={() => permissions.openSettings()} />
          }
        />
      )}
      {isRunning ? (
        <ExportProgress fraction={state.fraction} onCancel={onCancel} />
      ) : (
        <TextField
          label={messages.fileName}
          value={fileName}
          placeholder={common.untitled}
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={onChangeFileName}
          trailing={
            <Text variant="meta" color="onSurfaceMuted" style={styles.extension}>{`.${format}`}</Text>
          }
        />
      )}
      <View style={[styles.buttons, hidesButtons && styles.hidden]}>
        {format === 'jpg' && (
          <Button
            variant="secondary"
            icon={ImagesIcon}
            label={messages.saveToPhotos}
            isDisabled={isRunning}
            onPress={() => onStart('photos')}
          />
        )}
        <ButtonRow>
          <Button
            variant="secondary"
            icon={showsIcons ? FolderSimpleIcon : undefined}
            label={messages.saveToFiles}
            isDisabled={isRunning}
            onPress={() => onStart('files')}
          />
          <Button
            icon={showsIcons ? ExportIcon : undefined}
            label={messages.share}
            isDisabled={isRunning}
            onPress={() => onStart('share')}
          />
        </ButtonRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  // Makes the progress as tall as the file name field that it replaces.
  progressBar: { paddingTop: theme.spacing.sm, paddingBottom: theme.spacing.md },
  progressLabel: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  progressText: { flex: 1 },
  extension: { paddingRight: 10 },
  hidden: { display: 'none' },
  buttons: { gap: theme.spacing.md },
}));
