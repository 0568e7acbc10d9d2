import type { ReactElement } from 'react';
import { Button } from '@/design/Button';
import { goBack } from '@/design/navigation';
import { PrivacyLine } from '@/design/PrivacyLine';
import { ProgressBar } from '@/design/ProgressBar';
import type { ExtractionSource } from '@/domain/source';
import { useMessages, type Messages } from '@/i18n';
import { getSourceName } from '../extractDocument';
import type { ProgressSnapshot } from '../progressTracker';
import { PagePreview } from './PagePreview';
import { PageStatusList } from './PageStatusList';
import { StatusCard } from './StatusCard';

interface RunningStateProps {
  source: ExtractionSource;
  progress: ProgressSnapshot;
}

function getTitle({ source, progress }: RunningStateProps, messages: Messages['extract']): string {
  const { pages, doneCount, currentIndex } = progress;
  if (pages.length === 0) return source.kind === 'url' ? messages.fetching : messages.opening;
  return doneCount === pages.length
    ? messages.finishing
    : messages.readingPage(currentIndex + 1, pages.length);
}

export function RunningState({ source, progress }: RunningStateProps): ReactElement {
  const messages = useMessages();
  const title = getTitle({ source, progress }, messages.extract);
  return (
    <StatusCard
      picture={<PagePreview />}
      title={title}
      sourceName={getSourceName(source)}
      footer={<Button variant="secondary" label={messages.common.cancel} onPress={goBack} />}
    >
      {progress.pages.length > 0 && (
        <>
          <ProgressBar fraction={progress.doneCount / progress.pages.length} label={title} />
          <PageStatusList progress={progress} />
        </>
      )}
      <PrivacyLine text={messages.extract.privacy} isCentered />
    </StatusCard>
  );
}
