import { router } from 'expo-router';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/design/Button';
import { ButtonRow } from '@/design/ButtonRow';
import { ScreenFooter } from '@/design/Screen';
import { showToast } from '@/design/toast';
import { toPlainText } from '@/domain/markdown/plainText';
import type { EditorMode } from '@/domain/model';
import { useMessages } from '@/i18n';
import { useServices } from '@/services/services';
import type { EditorDocument } from '../useEditorDocument';

interface EditorFooterProps {
  document: EditorDocument;
  mode: EditorMode;
}

export const EditorFooter = memo(function EditorFooter({
  document: { id, session },
  mode,
}: EditorFooterProps): ReactElement {
  const { editor } = useMessages();
  const { clipboard } = useServices();
  const [isSaving, setIsSaving] = useState(false);

  async function copyAll(): Promise<void> {
    const markdown = session.getMarkdown();
    try {
      await clipboard.writeText(mode === 'markdown' ? markdown : toPlainText(markdown));
      showToast('success', editor.copied[mode]);
    } catch {
      showToast('error', editor.copyFailed);
    }
    await session.save();
  }

  /** The export reads the stored text, so without a successful save it would leave out the latest edits. */
  async function openExport(): Promise<void> {
    setIsSaving(true);
    const isSaved = await session.save();
    setIsSaving(false);
    if (isSaved) router.navigate({ pathname: '/export/[id]', params: { id } });
    else showToast('error', editor.exportNeedsSave);
  }

  return (
    <View style={styles.footer}>
      <ScreenFooter>
        <ButtonRow>
          <Button variant="secondary" icon={CopyIcon} label={editor.copyAll} onPress={() => void copyAll()} />
          <Button
            icon={ExportIcon}
            label={editor.export}
            isBusy={isSaving}
            onPress={() => void openExport()}
          />
        </ButtonRow>
      </ScreenFooter>
    </View>
  );
});

// The toolbar above already leaves a gap.
const styles = StyleSheet.create((theme) => ({
  footer: { marginTop: -theme.spacing.sm, pointerEvents: 'box-none' },
}));
