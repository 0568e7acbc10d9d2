import type { Document, INumberingOptions, IParagraphOptions } from 'docx';
import type { ListBlock } from '@/domain/markdown/blocks';
import { createListLevels, LIST_LEVEL_COUNT } from './styles';

function findElement(xml: string, name: 'num' | 'abstractNum', id: number): string {
  const element = new RegExp(`<w:${name} w:${name}Id="${id}".*?</w:${name}>`).exec(xml)?.[0];
  if (!element) throw new Error(`numbering.xml has no w:${name} with id ${id}`);
  return element;
}

/** Replaces the first id that `xml` declares or refers to with the attribute or element `name`. */
function replaceId(xml: string, name: 'numId' | 'abstractNumId', id: number): string {
  return xml.replace(new RegExp(`(w:${name}(?: w:val)?=")\\d+`), (_, prefix: string) => prefix + id);
}

/**
 * The numbering of the whole document. `docx` counts its ids from 1 in each chunk, so they are mapped to ids
 * that all chunks share, and a list that spans two chunks stays one list.
 */
export class ListNumbering {
  /** Each numbered list is an instance of its own, since Word continues the numbers within one instance. */
  private readonly instances = new Map<ListBlock, number>();
  private readonly chunkStartNumbers = new Set<number | null>();
  private readonly abstractIds = new Map<string, number>();
  private readonly listIds = new Map<string, number>();
  private abstractXml = '';
  private listXml = '';

  /** The number of list definitions that the current chunk needs. */
  get definitionCount(): number {
    return this.chunkStartNumbers.size;
  }

  getNumbering(list: ListBlock, listDepth: number): IParagraphOptions['numbering'] {
    const instance = list.startNumber === null ? 0 : (this.instances.get(list) ?? this.instances.size);
    this.instances.set(list, instance);
    this.chunkStartNumbers.add(list.startNumber);
    return {
      reference: `list${list.startNumber}`,
      instance,
      level: Math.min(listDepth, LIST_LEVEL_COUNT) - 1,
    };
  }

  /** Returns the definitions that `getNumbering` has referred to since the last call. */
  takeChunkOptions(): INumberingOptions {
    const config = Array.from(this.chunkStartNumbers, (start) => ({
      reference: `list${start}`,
      levels: createListLevels(start),
    }));
    this.chunkStartNumbers.clear();
    return { config };
  }

  /** Adds the new lists of the packed `chunk`, and returns its `bodyXml` with the shared ids. */
  mergeChunk(chunk: Document, numberingXml: string, bodyXml: string): string {
    const sharedIds = new Map<number, number>();
    for (const { numId, reference, instance } of chunk.Numbering.ConcreteNumbering) {
      const key = `${reference}/${instance}`;
      sharedIds.set(numId, this.listIds.get(key) ?? this.addList(key, reference, numId, numberingXml));
    }
    return bodyXml.replace(
      /<w:numId w:val="(\d+)"/g,
      (_, id: string) => `<w:numId w:val="${sharedIds.get(Number(id))}"`,
    );
  }

  /** Returns the content of `w:numbering`, in which the definitions must precede the lists. */
  getXml(): string {
    return this.abstractXml + this.listXml;
  }

  private addList(key: string, reference: string, chunkListId: number, numberingXml: string): number {
    const listXml = findElement(numberingXml, 'num', chunkListId);
    const abstractId = this.abstractIds.get(reference) ?? this.abstractIds.size + 1;
    if (!this.abstractIds.has(reference)) {
      const chunkAbstractId = Number(/<w:abstractNumId w:val="(\d+)"/.exec(listXml)?.[1]);
      const abstractXml = findElement(numberingXml, 'abstractNum', chunkAbstractId);
      this.abstractIds.set(reference, abstractId);
      this.abstractXml += replaceId(abstractXml, 'abstractNumId', abstractId);
    }
    const listId = this.listIds.size + 1;
    this.listIds.set(key, listId);
    this.listXml += replaceId(replaceId(listXml, 'numId', listId), 'abstractNumId', abstractId);
    return listId;
  }
}
