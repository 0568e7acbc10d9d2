import { router } from 'expo-router';
import { showToast } from '@/design/toast';
import { useSingleFlight } from '@/design/useSingleFlight';
import { usePlan } from '@/features/upgrade/usePlan';
import { useMessages } from '@/i18n';
import { useServices } from '@/services/services';
import samplePdf from '../../../../assets/sample/sample.pdf';
import { useExtractionLauncher } from '../useExtractionLauncher';

export type SourceActions = Record<
  'pickFiles' | 'openCamera' | 'pickPhoto' | 'openWebUrl' | 'openSample',
  () => void
>;

export function useSourceActions(): SourceActions {
  const { bundledAssets, permissions, pickers } = useServices();
  const messages = useMessages();
  const { allowsBatch } = usePlan();
  const { checkQuota, launch, launchFiles } = useExtractionLauncher();
  const { run } = useSingleFlight(() => showToast('error', messages.home.pickerFailed));

  function guardWithQuota(action: () => Promise<void> | void): () => void {
    return () =>
      run(async () => {
        if (checkQuota()) await action();
      });
  }

  async function pickPhoto(): Promise<void> {
    if (!(await permissions.request('photoLibrary'))) return router.navigate('/photo-access');
    const photo = await pickers.pickPhoto();
    if (photo) launchFiles([photo]);
  }

  async function openSample(): Promise<void> {
    const file = {
      uri: await bundledAssets.getUri(samplePdf),
      name: messages.home.sampleFileName,
      byteCount: null,
    };
    launch({ source: { kind: 'file', file }, isSample: true });
  }

  return {
    pickFiles: guardWithQuota(async () =>
      launchFiles(await pickers.pickFiles({ allowsMultiple: allowsBatch })),
    ),
    openCamera: guardWithQuota(() => router.navigate('/camera')),
    pickPhoto: guardWithQuota(pickPhoto),
    openWebUrl: guardWithQuota(() => router.navigate('/web-url')),
    openSample: () => run(openSample),
  };
}
