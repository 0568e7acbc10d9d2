import { FileDocIcon } from 'phosphor-react-native/src/icons/FileDoc';
import { FileJpgIcon } from 'phosphor-react-native/src/icons/FileJpg';
import { FileMdIcon } from 'phosphor-react-native/src/icons/FileMd';
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import { FileTxtIcon } from 'phosphor-react-native/src/icons/FileTxt';
import { FileXlsIcon } from 'phosphor-react-native/src/icons/FileXls';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DividedList } from '@/design/DividedList';
import type { IconGlyph } from '@/design/Icon';
import { ListRow } from '@/design/ListRow';
import { ProBadge } from '@/design/ProBadge';
import { EXPORT_FORMATS, type ExportFormat } from '@/domain/model';
import type { Plan } from '@/domain/plan';
import { useMessages } from '@/i18n';

const FORMAT_ICONS: Record<ExportFormat, IconGlyph> = {
  pdf: FilePdfIcon,
  txt: FileTxtIcon,
  docx: FileDocIcon,
  xlsx: FileXlsIcon,
  md: FileMdIcon,
  jpg: FileJpgIcon,
};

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
