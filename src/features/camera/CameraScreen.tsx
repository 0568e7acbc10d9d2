import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { Button } from '@/design/Button';
import { ButtonRow } from '@/design/ButtonRow';
import { ConfirmDialog } from '@/design/ConfirmDialog';
import { ScrollingEmptyState } from '@/design/EmptyState';
import { PinnedRegion } from '@/design/fontScale';
import { IconButton } from '@/design/IconButton';
import { goBack } from '@/design/navigation';
import { NavigationBar } from '@/design/NavigationBar';
import { ContentColumn, Screen, ScreenFooter } from '@/design/Screen';
import { Spinner } from '@/design/Spinner';
import { useDarkTheme } from '@/design/useDarkTheme';
import { PermissionDeniedScreen } from '@/features/permissions/PermissionDeniedScreen';
import { useMessages } from '@/i18n';
import { CropEditor } from './CropEditor';
import { PageActions } from './PageActions';
import { PageStrip } from './PageStrip';
import { useCapture } from './useCapture';
import { useLeaveConfirmation } from './useLeaveConfirmation';

export function CameraScreen(): ReactElement {
  const { camera: messages, common } = useMessages();
  const { session, isBusy, isPermissionDenied, addPage, retakePage, extractPages } = useCapture();
  const { pages, selectedIndex } = useStore(session.state);
  const leaveConfirmation = useLeaveConfirmation(pages.length > 0);
  const page = pages[selectedIndex];
  useDarkTheme(page !== undefined);

  if (isPermissionDenied && !page) return <PermissionDeniedScreen kind="camera" onGranted={addPage} />;

  return (
    <Screen>
      <NavigationBar
        title={page && common.pageOf(selectedIndex + 1, pages.length)}
        leading={<IconButton glyph={XIcon} label={common.close} onPress={goBack} />}
        trailing={
          page && (
            <IconButton
              glyph={ArrowClockwiseIcon}
              label={messages.rotate}
              isRepeatable
              onPress={() => session.rotateSelectedPage()}
            />
          )
        }
      />
      {page && (
        <>
          <CropEditor page={page} onChange={(corners) => session.setCorners(corners)} />
          <ContentColumn>
            <PageActions session={session} />
            <PinnedRegion>
              <PageStrip
                pages={pages}
                selectedIndex={selectedIndex}
                onSelect={(index) => session.selectPage(index)}
                onAdd={addPage}
              />
            </PinnedRegion>
          </ContentColumn>
          <ScreenFooter>
            <ButtonRow>
              <Button variant="secondary" label={messages.retake} isDisabled={isBusy} onPress={retakePage} />
              <Button label={messages.use} isBusy={isBusy} onPress={extractPages} />
            </ButtonRow>
          </ScreenFooter>
        </>
      )}
      {!page && isBusy && (
        <View style={styles.center}>
          <Spinner size="large" label={common.loading} />
        </View>
      )}
      {!page && !isBusy && (
        <ScrollingEmptyState
          icon={CameraIcon}
          title={messages.emptyTitle}
          message={messages.emptyMessage}
          action={{ label: messages.takePhoto, onPress: addPage }}
        />
      )}
      {leaveConfirmation.isConfirming && (
        <ConfirmDialog
          title={messages.discardTitle(pages.length)}
          message={messages.discardMessage}
          confirmLabel={messages.discard}
          onConfirm={leaveConfirmation.confirm}
          onCancel={leaveConfirmation.cancel}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ center: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
