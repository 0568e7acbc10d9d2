import type { ReactElement } from 'react';
import { getOcrDpi } from '@/domain/plan';
import { usePlan } from '@/features/upgrade/usePlan';
import { useMessages } from '@/i18n';
import { ChoiceSheet } from './ChoiceSheet';
import { useSettings } from './useSettings';

export function OcrQualitySheet(): ReactElement {
  const messages = useMessages().settings;
  const plan = usePlan();
  const [settings, updateSettings] = useSettings();
  return (
    <ChoiceSheet
      title={messages.ocrQuality}
      choices={([150, 300] as const).map((dpi) => ({
        value: dpi,
        title: messages.ocrQualityNames[dpi],
        subtitle: messages.ocrQualityHints[dpi],
        upgradeReason: dpi > plan.maxOcrDpi ? 'ocr' : undefined,
      }))}
      selectedValue={getOcrDpi(plan, settings)}
      onSelect={(ocrDpi) => updateSettings({ ocrDpi })}
    />
  );
}
