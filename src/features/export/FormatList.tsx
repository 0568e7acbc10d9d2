import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DividedList } from '@/design/DividedList';
import { FORMAT_ICONS } from '@/design/formatIcons';
import { ListRow } from '@/design/ListRow';
import { ProBadge } from '@/design/ProBadge';
import { EXPORT_FORMATS, type ExportFormat } from '@/domain/model';
import type { Plan } from '@/domain/plan';
import { useMessages } from '@/i18n';

interface FormatListProps {
  plan: Plan;
  selectedFormat: ExportFormat;
  tableCount: number;
  isDisabled: boolean;
  onPress: (format: ExportFormat) => void;
}

export function FormatList({
  plan,
  selectedFormat,
  tableCount,
  isDisabled,
  onPress,
}: FormatListProps): ReactElement {
  const messages = useMessages();

  function getSubtitle(format: ExportFormat): string {
    if (format === 'pdf' && plan.hasPdfWatermark) return messages.export.withWatermark;
    if (format === 'xlsx' && tableCount > 0) return `.xlsx · ${messages.export.tableCount(tableCount)}`;
    return `.${format}`;
  }

  return (
    <View role="radiogroup" aria-label={messages.export.formats}>
      <DividedList>
        {EXPORT_FORMATS.map((format) => (
          <ListRow
            key={format}
            icon={FORMAT_ICONS[format]}
            title={messages.common.formatNames[format]}
            subtitle={getSubtitle(format)}
            isSelected={format === selectedFormat}
            isDisabled={isDisabled}
            trailing={plan.exportFormats.includes(format) ? undefined : <ProBadge />}
            onPress={() => onPress(format)}
          />
        ))}
      </DividedList>
    </View>
  );
}
