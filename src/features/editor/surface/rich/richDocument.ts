import type { Text } from '@codemirror/state';
import type { Node, Schema } from '@tiptap/pm/model';
import { diffText, findRangeIndex, type TextChange, type TextRange } from '../textRanges';
import { findInDoc, replaceInDoc } from './richSearch';
import { getBaseOffset, mapSections, readSection, splitSections, type Section } from './sections';
import { createSourceMap, updateSourceMap, type SourceMap } from './sourceMap';
import type { TableContinuation } from './splitTable';

export interface RichMatch extends TextRange {
  sectionIndex: number;
}

/** The Markdown as a list of rich text sections, each parsed when it is first shown or searched. */
export class RichDocument {
  sections: Section[];
  private readonly schema: Schema;
  private text: Text;
  private maps: (SourceMap | undefined)[] = [];

  constructor(schema: Schema, text: Text) {
    this.schema = schema;
    this.text = text;
    this.sections = splitSections(text);
  }

  getSection(sectionIndex: number): Section {
    const section = this.sections[sectionIndex];
    if (!section)
      throw new RangeError(`sectionIndex ${sectionIndex} is outside 0 to ${this.sections.length - 1}`);
    return section;
  }

  findSectionIndex(offset: number): number {
    return Math.min(findRangeIndex(this.sections, offset), this.sections.length - 1);
  }

  getContinuation(sectionIndex: number): TableContinuation {
    return {
      startsInTable: Boolean(this.sections[sectionIndex]?.tableHeader),
      endsInTable: Boolean(this.sections[sectionIndex + 1]?.tableHeader),
    };
  }

  getMap(sectionIndex: number): SourceMap {
    const source = readSection(this.text, this.getSection(sectionIndex));
    const cachedMap = this.maps[sectionIndex];
    const map = cachedMap?.source === source ? cachedMap : createSourceMap(this.schema, source);
    this.maps[sectionIndex] = map;
    return map;
  }

  /** Records `doc` as the content of a section and returns the change that this makes to the Markdown. */
  writeSection(sectionIndex: number, doc: Node): TextChange {
    const section = this.getSection(sectionIndex);
    const oldMap = this.getMap(sectionIndex);
    const newMap = this.separateFromNeighbors(sectionIndex, oldMap, updateSourceMap(oldMap, doc));
    this.maps[sectionIndex] = newMap;
    // A repeated table header is not part of the section. It is two lines, however the edit wrote them.
    const removeHeader = (source: string): string =>
      section.tableHeader ? source.replace(/^.*\r?\n.*\r?\n?/, '') : source;
    return diffText(removeHeader(oldMap.source), removeHeader(newMap.source), section.from);
  }

  /** Takes over `text`, which results from the change that `writeSection` returned for `sectionIndex`. */
  applySectionEdit(sectionIndex: number, text: Text): void {
    const delta = text.length - this.text.length;
    this.text = text;
    this.sections = mapSections(this.sections, this.getSection(sectionIndex), text, delta);
  }

  /** Takes over `text` after any other change. Sections whose Markdown is the same are not parsed again. */
  reset(text: Text): void {
    const mapBySource = new Map(this.maps.flatMap((map) => (map ? [[map.source, map] as const] : [])));
    this.text = text;
    this.sections = splitSections(text);
    this.maps = this.sections.map((section) => mapBySource.get(readSection(text, section)));
  }

  findMatches(pattern: RegExp): RichMatch[] {
    return this.sections.flatMap(({ tableHeader }, sectionIndex) =>
      findInDoc(this.getMap(sectionIndex).doc, pattern, tableHeader !== null).map((range) => ({
        ...range,
        sectionIndex,
      })),
    );
  }

  /** Returns the changes to the Markdown that replace `matches`. The caller applies them and calls `reset`. */
  replaceMatches(matches: RichMatch[], replacement: string): TextChange[] {
    const sectionIndexes = new Set(matches.map((match) => match.sectionIndex));
    return Array.from(sectionIndexes, (sectionIndex) => {
      const sectionMatches = matches.filter((match) => match.sectionIndex === sectionIndex);
      return this.writeSection(
        sectionIndex,
        replaceInDoc(this.getMap(sectionIndex).doc, sectionMatches, replacement),
      );
    });
  }

  getBaseOffset(sectionIndex: number): number {
    return getBaseOffset(this.getSection(sectionIndex));
  }

  /** A section that starts or ends inside a list needs a blank line there once its edge is no longer a list. */
  private separateFromNeighbors(sectionIndex: number, oldMap: SourceMap, newMap: SourceMap): SourceMap {
    const hasNewType = (edgeIndex: number): boolean =>
      oldMap.blocks.at(edgeIndex)?.node.type !== newMap.blocks.at(edgeIndex)?.node.type;
    const { from } = this.getSection(sectionIndex);
    let { source, blocks, trailingGap } = newMap;
    const [firstBlock, ...otherBlocks] = blocks;
    if (
      firstBlock?.gap === '' &&
      hasNewType(0) &&
      this.text.sliceString(Math.max(0, from - 2), from).trim()
    ) {
      blocks = [{ ...firstBlock, gap: '\n' }, ...otherBlocks];
      source = `\n${source}`;
    }
    if (sectionIndex < this.sections.length - 1 && trailingGap === '\n' && hasNewType(-1)) {
      trailingGap += '\n';
      source += '\n';
    }
    return { ...newMap, source, blocks, trailingGap };
  }
}
