import { ExternalHyperlink, TextRun, type IRunOptions, type ParagraphChild } from 'docx';
import type { Span } from '@/domain/markdown/blocks';
import { splitByLevel } from '../bidirectional';
import { isOpenableLink, replaceXmlForbiddenCharacters } from '../textProperties';
import { CODE_FONT } from './styles';

/** An unset property is `undefined`, because `false` would override the paragraph's style. */
export function createRuns(spans: Span[], baseOptions: IRunOptions = {}): ParagraphChild[] {
  return splitByLevel(spans).flatMap(({ span, text, level }): ParagraphChild[] => {
    const options: IRunOptions = {
      bold: span.isBold || undefined,
      italics: span.isItalic || undefined,
      strike: span.isStruck || undefined,
      font: span.isCode ? CODE_FONT : undefined,
      style: isOpenableLink(span.href) ? 'Hyperlink' : undefined,
      // Word takes the direction of spaces and punctuation from their run.
      rightToLeft: level % 2 === 1 || undefined,
      ...baseOptions,
    };
    const runs = replaceXmlForbiddenCharacters(text)
      .split('\n')
      .map((line, index) => new TextRun({ ...options, text: line, break: index > 0 ? 1 : undefined }));
    return isOpenableLink(span.href) ? [new ExternalHyperlink({ link: span.href, children: runs })] : runs;
  });
}
