import { PDFDocument } from '@cantoo/pdf-lib';
import { createPlainSpan, type Block } from '@/domain/markdown/blocks';
import { countSteps, flattenBlocks } from '../flow';
import { PAGE_COLORS, PAGE_MARGIN } from '../pageStyle';
import type { ExportedFile, ExportOptions } from '../types';
import { drawItem } from './drawItem';
import { drawLine } from './drawLine';
import { FontSet } from './fontSet';
import { breakLines, type Line } from './lines';
import { PageWriter } from './pageWriter';
import type { Dictionary } from './streams';
import { WordShaper } from './wordShaper';

const WATERMARK_FONT_SIZE = 8.5;
const LOOKAHEAD_ITEM_COUNT = 3;

function drawWatermark(page: PageWriter, lines: Line[]): void {
  const box = { left: 0, top: page.height - PAGE_MARGIN, width: page.width, height: PAGE_MARGIN };
  for (const line of lines) {
    drawLine(page, line, box, {
      fontSize: WATERMARK_FONT_SIZE,
      color: PAGE_COLORS.mutedText,
      alignment: 'center',
    });
  }
}

export async function writePdf(blocks: Block[], options: ExportOptions): Promise<ExportedFile> {
  const { progress } = options;
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(options.title);
  const fonts = new FontSet(options.loadFont);
  const shaper = new WordShaper(fonts);

  const watermarkSpans = options.watermark === null ? [] : [createPlainSpan(options.watermark)];
  await fonts.loadFonts(watermarkSpans);
  const watermarkLines = breakLines(watermarkSpans, Infinity, shaper);
  const page = new PageWriter(document, options.paperSize, (writer) => drawWatermark(writer, watermarkLines));

  const items = await flattenBlocks(blocks, progress);
  progress.startPhase(0.95, countSteps(items));
  for (const [index, item] of items.entries()) {
    await drawItem(item, items.slice(index + 1, index + 1 + LOOKAHEAD_ITEM_COUNT), {
      page,
      shaper,
      progress,
    });
  }
  page.finishPage();

  const { context } = document;
  const usedFonts = fonts.listUsedFonts();
  const fontRefs: Dictionary = {};
  progress.startPhase(1, usedFonts.length);
  for (const font of usedFonts) {
    await progress.yieldToEventLoop();
    fontRefs[font.resourceName] = font.embed(context);
    await progress.advance();
  }
  const outlineRefs = Object.fromEntries(usedFonts.flatMap((font) => font.embedOutlines(context)));
  context.assign(page.resourcesRef, context.obj({ Font: fontRefs, XObject: outlineRefs }));

  await progress.yieldToEventLoop();
  const content = await document.save({
    addDefaultPage: false,
    useObjectStreams: false,
    objectsPerTick: 500,
  });
  return { content, missingCharacters: Array.from(shaper.missingCharacters) };
}
