import type { Node, Schema } from '@tiptap/pm/model';
import { trackFence } from '../codeFence';
import { parseMarkdown } from './parseMarkdown';
import { writeBlock } from './writeBlock';

interface Block {
  node: Node;
  source: string;
  /** The whitespace between the previous block's source and this one's. */
  gap: string;
}

/** A rich text document together with the exact Markdown of each top-level block. */
export interface SourceMap {
  doc: Node;
  source: string;
  /** Leaves out empty paragraphs, which have no Markdown. */
  blocks: Block[];
  trailingGap: string;
}

const BLANK_LINE = /\n\s*\n/;

export function createSourceMap(schema: Schema, source: string): SourceMap {
  const parsedBlocks = parseMarkdown(schema, source);
  const blocks = parsedBlocks.map(({ node, from, to }, index) => ({
    node,
    source: source.slice(from, to),
    gap: source.slice(parsedBlocks[index - 1]?.to ?? 0, from),
  }));
  const nodes = blocks.map((block) => block.node);
  const doc = schema.node('doc', null, nodes.length > 0 ? nodes : schema.node('paragraph'));
  return { doc, source, blocks, trailingGap: source.slice(parsedBlocks.at(-1)?.to ?? 0) };
}

/** Writes `node`, an edited version of `original`, keeping the source of the rows and items that are unchanged. */
function writeEditedBlock(original: Block, node: Node): string {
  const newSource = writeBlock(node);
  const oldSource = writeBlock(original.node);
  if (newSource === oldSource) return original.source;
  const originalLines = original.source.split('\n');
  const oldLines = oldSource.split('\n');
  if (oldSource === original.source || oldLines.length !== originalLines.length) return newSource;

  const originalByOldLine = new Map(oldLines.map((line, index) => [line, originalLines[index]]));
  const mergedLines = newSource
    .split('\n')
    .map(
      (line, index) =>
        (line === oldLines[index] ? originalLines[index] : originalByOldLine.get(line)) ?? line,
    );
  const mergedSource = mergedLines.join('\n');
  // Rows are independent of each other. Other lines are not: a marker or an indent may differ in the original.
  const isPipeTable = node.type.name === 'table' && originalLines.every((line) => line.startsWith('|'));
  if (isPipeTable || mergedSource === newSource) return mergedSource;
  const [reparsed, ...extraBlocks] = parseMarkdown(node.type.schema, mergedSource);
  return reparsed && extraBlocks.length === 0 && writeBlock(reparsed.node) === newSource
    ? mergedSource
    : newSource;
}

/** An indented block would join a list before it, and an unclosed fence would swallow the blocks after it. */
function dependsOnNeighbors({ source }: Block): boolean {
  return /^[ \t]/.test(source) || source.split('\n').reduce<string | null>(trackFence, null) !== null;
}

/** Returns, for each of `nodes`, the index of the block it is or was edited from, or -1 for a new node. */
function findOriginIndexes(blocks: Block[], nodes: readonly Node[]): number[] {
  const indexByNode = new Map(blocks.map((block, index) => [block.node, index]));
  const keptNodes = new Set(nodes);
  let nextIndex = 0;
  return nodes.map((node) => {
    const candidate = blocks[nextIndex]?.node;
    const isEdited = candidate && !keptNodes.has(candidate) && candidate.type === node.type;
    const index = indexByNode.get(node) ?? (isEdited ? nextIndex : -1);
    if (index >= 0) nextIndex = index + 1;
    return index;
  });
}

/** Returns the map for `doc`, an edited version of `map.doc`. Blocks that were not edited keep every byte. */
export function updateSourceMap(map: SourceMap, doc: Node): SourceMap {
  const keptNodes = new Set(map.blocks.map((block) => block.node));
  const nodes = doc.children.filter((node) => keptNodes.has(node) || writeBlock(node) !== '');
  const originIndexes = findOriginIndexes(map.blocks, nodes);

  const blocks = nodes.map((node, index): Block => {
    const originIndex = originIndexes[index] ?? -1;
    const original = map.blocks[originIndex];
    const firstGap = map.blocks[0]?.gap ?? '';
    if (!original) return { node, source: writeBlock(node), gap: index === 0 ? firstGap : '\n\n' };

    const hasSamePredecessor = nodes[index - 1] === map.blocks[originIndex - 1]?.node;
    const isUnedited = original.node === node;
    let source = isUnedited ? original.source : writeEditedBlock(original, node);
    const hasMoved = index > 0 && (originIndex === 0 || originIndexes[index - 1] !== originIndex - 1);
    const gainsSuccessor = originIndex === map.blocks.length - 1 && index < nodes.length - 1;
    if ((hasMoved || gainsSuccessor) && dependsOnNeighbors(original)) source = writeBlock(node);
    if (index === 0) return { node, source, gap: firstGap };
    const keepsGap = (isUnedited && hasSamePredecessor) || BLANK_LINE.test(original.gap);
    return { node, source, gap: keepsGap ? original.gap : '\n\n' };
  });

  const source = blocks.map((block) => block.gap + block.source).join('') + map.trailingGap;
  return { doc, source, blocks, trailingGap: map.trailingGap };
}

/** Pairs the start of each block in the document with its start in the source, and ends with both lengths. */
function listAnchors({ doc, blocks, source }: SourceMap): { position: number; offset: number }[] {
  const positionByNode = new Map<Node, number>();
  doc.forEach((node, position) => positionByNode.set(node, position));
  let endOffset = 0;
  const anchors = blocks.map((block) => {
    const offset = endOffset + block.gap.length;
    endOffset = offset + block.source.length;
    return { position: positionByNode.get(block.node) ?? 0, offset };
  });
  return [...anchors, { position: doc.content.size, offset: source.length }];
}

/** Converts between document positions and source offsets: exact at block starts, proportional between them. */
export function convertLocation(map: SourceMap, value: number, unit: 'position' | 'offset'): number {
  const targetUnit = unit === 'position' ? 'offset' : 'position';
  const anchors = listAnchors(map);
  const endIndex = anchors.findIndex((anchor) => anchor[unit] > value);
  const [start, end] = [anchors[endIndex - 1], anchors[endIndex]];
  if (!end) return anchors.at(-1)?.[targetUnit] ?? 0;
  if (!start) return 0;
  const fraction = (value - start[unit]) / (end[unit] - start[unit]);
  return Math.round(start[targetUnit] + fraction * (end[targetUnit] - start[targetUnit]));
}
