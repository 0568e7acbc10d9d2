import { FileDocIcon } from 'phosphor-react-native/src/icons/FileDoc';
import { FileJpgIcon } from 'phosphor-react-native/src/icons/FileJpg';
import { FileMdIcon } from 'phosphor-react-native/src/icons/FileMd';
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import { FileTxtIcon } from 'phosphor-react-native/src/icons/FileTxt';
import { FileXlsIcon } from 'phosphor-react-native/src/icons/FileXls';
import type { ExportFormat } from '@/domain/model';
import type { IconGlyph } from './Icon';

export const FORMAT_ICONS: Record<ExportFormat, IconGlyph> = {
  pdf: FilePdfIcon,
  txt: FileTxtIcon,
  docx: FileDocIcon,
  xlsx: FileXlsIcon,
  md: FileMdIcon,
  jpg: FileJpgIcon,
};
