import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { FileCsvIcon } from 'phosphor-react-native/src/icons/FileCsv';
import { FileDocIcon } from 'phosphor-react-native/src/icons/FileDoc';
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import { FilePptIcon } from 'phosphor-react-native/src/icons/FilePpt';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { FileXlsIcon } from 'phosphor-react-native/src/icons/FileXls';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import type { SourceType } from '@/domain/model';
import type { IconGlyph } from './Icon';

const FILE_ICONS: [RegExp, IconGlyph][] = [
  [/\.pdf$/i, FilePdfIcon],
  [/\.(docx?|odt|rtf)$/i, FileDocIcon],
  [/\.(xlsx?|ods)$/i, FileXlsIcon],
  [/\.(pptx?|odp)$/i, FilePptIcon],
  [/\.csv$/i, FileCsvIcon],
  [/\.epub$/i, BookOpenIcon],
  [/\.(jpe?g|png|heic)$/i, ImageIcon],
];

const SOURCE_ICONS = { pdf: FilePdfIcon, image: ImageIcon, camera: CameraIcon, url: GlobeIcon };

export function getFileIcon(fileName: string): IconGlyph {
  return FILE_ICONS.find(([pattern]) => pattern.test(fileName))?.[1] ?? FileTextIcon;
}

export function getSourceIcon(sourceType: SourceType, sourceName: string): IconGlyph {
  return sourceType === 'office' ? getFileIcon(sourceName) : SOURCE_ICONS[sourceType];
}
