import { useLocales } from 'expo-localization';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { goBack } from '@/design/navigation';
import { showToast } from '@/design/toast';
import type { ExportFormat, Extraction } from '@/domain/model';
import type { Plan } from '@/domain/plan';
import { useMessages } from '@/i18n';
import { useServices } from '@/services/services';
import { useStorage } from '@/storage/storage';
import { getPaperSize } from './formats/paper';
import { Progress } from './formats/progress';
import type { PageRenderer } from './images/writeImages';
import { runExport, type Destination } from './runExport';

export type ExportState =
  | { step: 'idle' | 'failed' | 'photosDenied' }
  | { step: 'running'; fraction: number }
  | { step: 'confirming'; missingCharacters: string[]; confirm: () => void };

interface ExportRequest {
  format: ExportFormat;
  destination: Destination;
  baseName: string;
}

interface ExportControl {
  state: ExportState;
  startExport: (request: ExportRequest) => Promise<void>;
  /** Stops a running export, and clears the outcome of the last one. */
  resetExport: () => void;
}

/** Runs one export at a time, records it, and closes the sheet when it succeeds. Unmounting cancels it. */
export function useExport(extraction: Extraction, plan: Plan, pageRenderer: PageRenderer): ExportControl {
  const services = useServices();
  const { extractions } = useStorage();
  const messages = useMessages().export;
  const [{ regionCode }] = useLocales();
  const [state, setState] = useState<ExportState>({ step: 'idle' });
  const runningController = useRef<AbortController | null>(null);

  useEffect(() => () => runningController.current?.abort(), []);

  function confirmMissingCharacters(missingCharacters: string[]): Promise<void> {
    return new Promise((resolve) => setState({ step: 'confirming', missingCharacters, confirm: resolve }));
  }

  async function exportAndRecord(request: ExportRequest, signal: AbortSignal): Promise<ExportState> {
    const { format, destination, baseName } = request;
    if (destination === 'photos' && !(await services.permissions.request('savePhotos')))
      return { step: 'photosDenied' };
    const watermarked = format === 'pdf' && plan.hasPdfWatermark;
    const isDelivered = await runExport(
      {
        ...request,
        markdown: extraction.markdown,
        pageRenderer,
        confirmMissingCharacters,
        options: {
          title: extraction.title,
          paperSize: getPaperSize(regionCode),
          watermark: watermarked ? messages.watermark : null,
          formatSheetName: messages.sheetName,
          progress: new Progress(signal, (fraction) => setState({ step: 'running', fraction })),
        },
      },
      services,
    );
    if (!isDelivered) return { step: 'idle' };

    if (destination !== 'share')
      showToast('success', destination === 'files' ? messages.savedToFiles : messages.savedToPhotos);
    await extractions
      .addExportRecord({
        id: services.createId(),
        extractionId: extraction.id,
        format,
        fileName: `${baseName}.${format}`,
        watermarked,
        createdAt: services.clock.getNow().toISOString(),
      })
      .catch(() => showToast('error', messages.recordFailed));
    if (!signal.aborted) goBack();
    return { step: 'idle' };
  }

  async function startExport(request: ExportRequest): Promise<void> {
    if (runningController.current) return;
    const controller = new AbortController();
    runningController.current = controller;
    Keyboard.dismiss();
    setState({ step: 'running', fraction: 0 });
    const outcome = await exportAndRecord(request, controller.signal).catch((): ExportState => ({
      step: 'failed',
    }));
    if (controller.signal.aborted) return;
    runningController.current = null;
    setState(outcome);
  }

  function resetExport(): void {
    runningController.current?.abort();
    runningController.current = null;
    setState({ step: 'idle' });
  }

  return { state, startExport, resetExport };
}
