import type { ReactElement } from 'react';
import { FORMAT_ICONS } from '@/design/formatIcons';
import { EXPORT_FORMATS } from '@/domain/model';
import { getDefaultExportFormat } from '@/domain/plan';
import { usePlan } from '@/features/upgrade/usePlan';
import { useMessages } from '@/i18n';
import { ChoiceSheet } from './ChoiceSheet';
import { useSettings } from './useSettings';

export function DefaultExportSheet(): ReactElement {
  const messages = useMessages();
  const plan = usePlan();
  const [settings, updateSettings] = useSettings();
  return (
    <ChoiceSheet
      title={messages.settings.defaultExport}
      choices={EXPORT_FORMATS.map((format) => ({
        value: format,
        icon: FORMAT_ICONS[format],
        title: messages.common.formatNames[format],
        subtitle: `.${format}`,
        upgradeReason: plan.exportFormats.includes(format) ? undefined : 'format',
      }))}
      selectedValue={getDefaultExportFormat(plan, settings)}
      onSelect={(defaultExport) => updateSettings({ defaultExport })}
    />
  );
}
