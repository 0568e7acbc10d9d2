import { PDFName, PDFPageLeaf, PDFString, type PDFDocument, type PDFRef } from '@cantoo/pdf-lib';
import { PAGE_MARGIN } from '../pageStyle';
import { PAPER_DIMENSIONS, type PaperSize } from '../paper';
import { formatNumber, registerStream } from './streams';

/** `top` is measured down from the top edge of the page. */
export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

const colorOperands = new Map<string, string>();

/** Formats "#RRGGBB" as the operands of `rg` or `RG`. */
export function formatColor(color: string): string {
  const operands =
    colorOperands.get(color) ??
    [1, 3, 5].map((index) => formatNumber(parseInt(color.slice(index, index + 2), 16) / 255)).join(' ');
  colorOperands.set(color, operands);
  return operands;
}

/** Collects the operators of the current page, and tracks the vertical position on it. */
export class PageWriter {
  readonly width: number;
  readonly height: number;
  readonly contentWidth: number;
  readonly contentHeight: number;
  /** All pages share one resource dictionary, which is known only after the last page. */
  readonly resourcesRef: PDFRef;
  cursorTop = PAGE_MARGIN;
  private operators: string[] = [];
  private annotations: PDFRef[] = [];
  /** The graphics state of the page. Setting only what changes leaves fewer bytes to compress. */
  private state: { fillColor?: string; fontName?: string; fontSize?: number } = {};

  constructor(
    private readonly document: PDFDocument,
    paperSize: PaperSize,
    private readonly drawFooter: (page: PageWriter) => void,
  ) {
    this.width = PAPER_DIMENSIONS[paperSize].width;
    this.height = PAPER_DIMENSIONS[paperSize].height;
    this.contentWidth = this.width - 2 * PAGE_MARGIN;
    this.contentHeight = this.height - 2 * PAGE_MARGIN;
    this.resourcesRef = document.context.nextRef();
  }

  get remainingHeight(): number {
    return this.height - PAGE_MARGIN - this.cursorTop;
  }

  /** Moves down by `gap`, or to a new page unless `height` fits after the gap. */
  reserveHeight(height: number, gap = 0): void {
    if (this.cursorTop === PAGE_MARGIN) return;
    if (gap + height > this.remainingHeight) this.finishPage();
    else this.cursorTop += gap;
  }

  setFillColor(color: string): void {
    if (color !== this.state.fillColor) this.operators.push(`${formatColor(color)} rg`);
    this.state.fillColor = color;
  }

  setFont(resourceName: string, size: number): void {
    if (resourceName === this.state.fontName && size === this.state.fontSize) return;
    this.operators.push(`/${resourceName} ${formatNumber(size)} Tf`);
    this.state.fontName = resourceName;
    this.state.fontSize = size;
  }

  /** `operators` must leave the fill colour and the font as they are. */
  addOperators(operators: string): void {
    this.operators.push(operators);
  }

  fillBox({ left, top, width, height }: Box, color: string): void {
    const operands = [left, this.height - top - height, width, height].map(formatNumber).join(' ');
    this.setFillColor(color);
    this.operators.push(`${operands} re f`);
  }

  addLink({ left, top, width, height }: Box, href: string): void {
    const { context } = this.document;
    const annotation = context.obj({
      Type: 'Annot',
      Subtype: 'Link',
      Rect: [left, this.height - top - height, left + width, this.height - top],
      Border: [0, 0, 0],
      // `PDFString.of` does not escape its value.
      A: { S: 'URI', URI: PDFString.of(href.replace(/[()\\]/g, '\\$&')) },
    });
    this.annotations.push(context.register(annotation));
  }

  /** Appends to the page tree directly, because `PDFDocument.addPage` takes time linear in the page count. */
  finishPage(): void {
    this.drawFooter(this);
    const { context, catalog } = this.document;
    const leaf = PDFPageLeaf.withContextAndParent(context, catalog.get(PDFName.of('Pages')) as PDFRef);
    leaf.set(PDFName.MediaBox, context.obj([0, 0, this.width, this.height]));
    leaf.set(PDFName.Resources, this.resourcesRef);
    leaf.set(PDFName.Contents, registerStream(context, this.operators.join('\n')));
    if (this.annotations.length > 0) leaf.set(PDFName.Annots, context.obj(this.annotations));
    catalog.Pages().pushLeafNode(context.register(leaf));
    this.operators = [];
    this.annotations = [];
    this.state = {};
    this.cursorTop = PAGE_MARGIN;
  }
}
