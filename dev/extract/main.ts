import { mkdir, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { parseArgs } from 'node:util';
import { getErrorCode } from '@/domain/extractionError';
import type { FileFormat } from '@/features/export/formats/types';
import { exportMarkdown, FILE_FORMATS } from '../node/exportMarkdown';
import { startNodeExtractor, type NodeExtractor } from '../node/nodeExtractor';

const USAGE =
  'usage: npm run --silent extract -- [--json] [--password VALUE] [--export FORMAT] [--output-directory DIRECTORY] FILE...';

interface Command {
  paths: string[];
  isJson: boolean;
  password: string | undefined;
  exportFormat: FileFormat | undefined;
  outputDirectory: string | undefined;
}

function parseCommand(): Command {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      json: { type: 'boolean', default: false },
      password: { type: 'string' },
      export: { type: 'string' },
      'output-directory': { type: 'string' },
    },
  });
  if (positionals.length === 0) throw new Error('At least one FILE is required');
  const exportFormat = FILE_FORMATS.find((format) => format === values.export);
  if (exportFormat !== values.export) throw new Error(`--export must be one of ${FILE_FORMATS.join(', ')}`);
  if (exportFormat && values.json) throw new Error('--export and --json exclude each other');
  return {
    exportFormat,
    paths: positionals,
    isJson: values.json,
    password: values.password,
    outputDirectory: values['output-directory'],
  };
}

/** Inputs with the same stem, such as `report.pdf` and `report.docx`, become `report` and `report-2`. */
function chooseOutputStem(path: string, usedStems: Set<string>): string {
  const { name } = parse(path);
  let stem = name;
  for (let copyNumber = 2; usedStems.has(stem); copyNumber++) stem = `${name}-${copyNumber}`;
  usedStems.add(stem);
  return stem;
}

async function convertFile(
  path: string,
  command: Command,
  extractor: NodeExtractor,
): Promise<string | Uint8Array> {
  const { sourceType, title, markdown, pages } = await extractor.extractFile(path, {
    password: command.password,
  });
  const ocrPageCount = pages.filter(({ method }) => method === 'ocr').length;
  if (command.isJson) return `${JSON.stringify({ sourceType, title, markdown, ocrPageCount, pages })}\n`;
  if (!command.exportFormat) return markdown;
  const { content, missingCharacters } = await exportMarkdown(command.exportFormat, markdown, {
    title: title ?? parse(path).name,
  });
  if (missingCharacters.length > 0)
    console.error(`warning: no font has ${missingCharacters.length} of the characters`);
  return content;
}

/** Carries on past a failed file, and sets the exit status to 1. */
async function convertFiles(command: Command, extractor: NodeExtractor): Promise<void> {
  const { paths, isJson, outputDirectory } = command;
  const extension = isJson ? 'json' : (command.exportFormat ?? 'md');
  const usedStems = new Set<string>();
  if (outputDirectory) await mkdir(outputDirectory, { recursive: true });
  for (const [index, path] of paths.entries()) {
    const output = await convertFile(path, command, extractor).catch((error: unknown) => {
      const errorCode = getErrorCode(error);
      console.error(`input ${index + 1}: ${errorCode}`);
      process.exitCode = 1;
      return isJson ? `${JSON.stringify({ errorCode })}\n` : null;
    });
    if (output === null) continue;
    if (outputDirectory) {
      await writeFile(join(outputDirectory, `${chooseOutputStem(path, usedStems)}.${extension}`), output);
    } else {
      process.stdout.write(output);
    }
  }
}

async function runCommand(): Promise<void> {
  const command = parseCommand();
  const extractor = startNodeExtractor();
  await convertFiles(command, extractor).finally(() => extractor.stop());
}

runCommand().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 2;
});
