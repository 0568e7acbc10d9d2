import { FileXIcon } from 'phosphor-react-native/src/icons/FileX';
import { useCallback, useState, type ReactElement } from 'react';
import { EmptyState } from '@/design/EmptyState';
import { goBack } from '@/design/navigation';
import { Sheet } from '@/design/Sheet';
import { useLoadedValue } from '@/design/useLoadedValue';
import type { ExportFormat } from '@/domain/model';
import { getDefaultExportFormat } from '@/domain/plan';
import { openUpgrade } from '@/features/upgrade/openUpgrade';
import { usePlan } from '@/features/upgrade/usePlan';
import { useMessages } from '@/i18n';
import type { ExtractionFile } from '@/storage/fileFormats';
import { useStorage } from '@/storage/storage';
import { useStoredValue } from '@/storage/storedValue';
import { ExportActions } from './ExportActions';
import { getBaseName, sanitizeFileName } from './fileName';
import { FormatList } from './FormatList';
import { usePageRenderer } from './images/usePageRenderer';
import { useExport } from './useExport';

function ExportForm({ file: { extraction, tables } }: { file: ExtractionFile }): ReactElement {
  const messages = useMessages();
  const plan = usePlan();
  const defaultFormat = getDefaultExportFormat(plan, useStoredValue(useStorage().settings));
  const [chosenFormat, setChosenFormat] = useState<ExportFormat | null>(null);
  // The locked format that sent the user to Upgrade. It is selected as soon as the plan includes it.
  const [lockedFormat, setLockedFormat] = useState<ExportFormat | null>(null);
  const [fileName, setFileName] = useState(() => sanitizeFileName(extraction.title));
  const { pageRenderer, offscreenView } = usePageRenderer();
  const { state, startExport, resetExport } = useExport(extraction, plan, pageRenderer);
  const format =
    [lockedFormat, chosenFormat].find((other) => other && plan.exportFormats.includes(other)) ??
    defaultFormat;

  function chooseFormat(pressedFormat: ExportFormat): void {
    const isLocked = !plan.exportFormats.includes(pressedFormat);
    resetExport();
    setLockedFormat(isLocked ? pressedFormat : null);
    if (isLocked) openUpgrade('format');
    else setChosenFormat(pressedFormat);
  }

  return (
    <>
      {offscreenView}
      <Sheet
        title={messages.export.title}
        footer={
          <ExportActions
            state={state}
            format={format}
            fileName={fileName}
            onChangeFileName={setFileName}
            onStart={(destination) =>
              startExport({
                format,
                destination,
                baseName: getBaseName(fileName, format, messages.common.untitled),
              })
            }
            onCancel={resetExport}
          />
        }
      >
        <FormatList
          plan={plan}
          selectedFormat={format}
          tableCount={tables.length}
          isDisabled={state.step === 'running'}
          onPress={chooseFormat}
        />
      </Sheet>
    </>
  );
}

export function ExportSheet({ extractionId }: { extractionId: string }): ReactElement | null {
  const messages = useMessages();
  const { extractions } = useStorage();
  const file = useLoadedValue(useCallback(() => extractions.read(extractionId), [extractions, extractionId]));

  // The sheet slides in once, at its final height.
  if (file.status === 'loading') return null;
  if (file.status === 'loaded' && file.value) return <ExportForm file={file.value} />;
  return (
    <Sheet title={messages.export.title}>
      <EmptyState
        icon={FileXIcon}
        tone="neutral"
        title={messages.export.unavailableTitle}
        message={messages.export.unavailableMessage}
        action={{ label: messages.common.back, onPress: goBack }}
      />
    </Sheet>
  );
}
