import { Document, Packer, type Paragraph, type Table } from 'docx';
import type { Span } from '@/domain/markdown/blocks';
import type { Progress } from '../progress';
import { readXmlFiles, splitXmlFile, type XmlFiles } from '../xmlFiles';
import { ZipWriter } from '../zipWriter';
import { ListNumbering } from './numbering';
import { RowTemplates } from './rowTemplates';

const DOCUMENT_PATH = 'word/document.xml';
const NUMBERING_PATH = 'word/numbering.xml';
const RELATIONSHIPS_PATH = 'word/_rels/document.xml.rels';
const MERGED_PATHS = [DOCUMENT_PATH, NUMBERING_PATH, RELATIONSHIPS_PATH];
const LINK_RELATIONSHIPS = /<Relationship [^>]*TargetMode="External"\/>/g;
const TABLE_START = /^<w:tbl>.*?<\/w:tblGrid>/;
const TABLE_END = '</w:tbl>';

/* A cost is the time that `docx` takes to pack something, in units of one character of text. */
const ELEMENT_COST = 45;
const TEMPLATE_CELL_COST = 4;
const LIST_DEFINITION_COST = 1500;
/** About 70 ms without a JIT compiler. */
const MAX_CHUNK_COST = 14_000;

function splitBody(files: XmlFiles): ReturnType<typeof splitXmlFile> {
  return splitXmlFile(files, DOCUMENT_PATH, /<w:body>/, '<w:sectPr');
}

/**
 * `docx` packs a document in one synchronous call. This class has it pack the body in chunks of bounded cost,
 * and merges their XML into the package of an empty document.
 */
export class DocumentWriter {
  readonly numbering = new ListNumbering();
  private readonly zip: ZipWriter;
  private children: (Paragraph | Table)[] = [];
  private rowTemplates = new RowTemplates();
  private chunkCost = 0;
  private isTableOpen = false;
  /** Their ids are random, so those of two chunks do not collide. */
  private linkRelationships = '';

  private constructor(
    private readonly emptyFiles: XmlFiles,
    private readonly progress: Progress,
  ) {
    this.zip = new ZipWriter(progress);
  }

  /** `emptyDocument` has the properties, the styles and the page setup. */
  static async create(emptyDocument: Document, progress: Progress): Promise<DocumentWriter> {
    await progress.yieldToEventLoop();
    const files = readXmlFiles(await Packer.pack(emptyDocument, 'uint8array'));
    const writer = new DocumentWriter(files, progress);
    for (const [path, xml] of Object.entries(files)) {
      if (!MERGED_PATHS.includes(path)) await writer.zip.closeFile(path, xml);
    }
    await writer.zip.appendText(DOCUMENT_PATH, splitBody(files).prefix);
    return writer;
  }

  get isChunkFull(): boolean {
    return this.chunkCost + this.numbering.definitionCount * LIST_DEFINITION_COST >= MAX_CHUNK_COST;
  }

  /** Counts a paragraph or a table cell of `spans` towards the current chunk. */
  addCost(spans: Span[]): void {
    this.chunkCost += spans.reduce((cost, span) => cost + ELEMENT_COST + span.text.length, ELEMENT_COST);
  }

  startTable(): void {
    this.rowTemplates.startTable();
  }

  /** Call it for every table row, in order. Returns whether the caller must add the row to its `Table`. */
  registerRow(cells: Span[][], hasOwnProperties: boolean): boolean {
    const hasTemplate = this.rowTemplates.addRow(cells, hasOwnProperties);
    if (hasTemplate) this.chunkCost += cells.length * TEMPLATE_CELL_COST;
    else for (const spans of cells) this.addCost(spans);
    return !hasTemplate;
  }

  /** A table that ends a chunk continues with the table that starts the next one. */
  async addChild(child: Paragraph | Table): Promise<void> {
    this.children.push(child);
    if (this.isChunkFull) await this.writeChunk();
  }

  async finish(): Promise<Uint8Array> {
    const { emptyFiles, zip } = this;
    if (this.children.length > 0) await this.writeChunk();
    await zip.closeFile(DOCUMENT_PATH, splitBody(emptyFiles).suffix);
    const numbering = splitXmlFile(emptyFiles, NUMBERING_PATH, /<w:numbering[^>]*>/, '</w:numbering>');
    await zip.closeFile(NUMBERING_PATH, numbering.prefix + this.numbering.getXml() + numbering.suffix);
    const links = splitXmlFile(emptyFiles, RELATIONSHIPS_PATH, /<Relationships[^>]*>/, '</Relationships>');
    await zip.closeFile(
      RELATIONSHIPS_PATH,
      links.prefix + links.content + this.linkRelationships + links.suffix,
    );
    return zip.finish();
  }

  private async writeChunk(): Promise<void> {
    const chunk = new Document({
      numbering: this.numbering.takeChunkOptions(),
      sections: [{ children: this.children }],
    });
    const { rowTemplates } = this;
    this.children = [];
    this.rowTemplates = new RowTemplates();
    this.chunkCost = 0;
    // Empty overrides spare `docx` the compression of the files that the package already has.
    const overrides = Object.keys(this.emptyFiles)
      .filter((path) => !MERGED_PATHS.includes(path))
      .map((path) => ({ path, data: '' }));
    await this.progress.yieldToEventLoop();
    const archive = await Packer.pack(chunk, 'uint8array', false, overrides);
    await this.progress.advance(0);

    const files = readXmlFiles(archive);
    this.linkRelationships += (files[RELATIONSHIPS_PATH]?.match(LINK_RELATIONSHIPS) ?? []).join('');
    let xml = this.numbering.mergeChunk(chunk, files[NUMBERING_PATH] ?? '', splitBody(files).content);
    if (this.isTableOpen) xml = TABLE_START.test(xml) ? xml.replace(TABLE_START, '') : TABLE_END + xml;
    this.isTableOpen = xml.endsWith(TABLE_END);
    if (this.isTableOpen) xml = xml.slice(0, -TABLE_END.length);
    await this.zip.appendText(DOCUMENT_PATH, rowTemplates.insertRows(xml));
  }
}
