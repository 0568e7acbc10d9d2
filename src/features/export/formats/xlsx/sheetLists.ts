import type { XmlFiles } from '../xmlFiles';

const WORKBOOK_PATH = 'xl/workbook.xml';
const SHEET_ELEMENTS = /<sheet [^>]*>/g;
/** More than `exceljs` needs for the styles, the theme and the shared strings. */
const RESERVED_RELATIONSHIP_COUNT = 10;

/** `sheetNumber` starts at 1. */
export function getSheetPath(sheetNumber: number): string {
  return `xl/worksheets/sheet${sheetNumber}.xml`;
}

function getRelationshipId(sheetNumber: number): string {
  return `rId${RESERVED_RELATIONSHIP_COUNT + sheetNumber}`;
}

export function readSheetElements(files: XmlFiles): string[] {
  return files[WORKBOOK_PATH]?.match(SHEET_ELEMENTS) ?? [];
}

/** Repeats the first row on every printed page. `exceljs` would not escape an apostrophe in the sheet's name. */
function formatPrintTitles(sheetElements: string[], headerSheetIndexes: number[]): string {
  const definedNames = headerSheetIndexes.map((index) => {
    const name = / name="([^"]*)"/.exec(sheetElements[index] ?? '')?.[1]?.replaceAll('&apos;', "''");
    return `<definedName name="_xlnm.Print_Titles" localSheetId="${index}">'${name}'!$1:$1</definedName>`;
  });
  return definedNames.length > 0 ? `<definedNames>${definedNames.join('')}</definedNames>` : '';
}

/** Returns `files` with the sheets of `sheetElements` in each file that lists the sheets of the package. */
export function replaceSheetLists(
  files: XmlFiles,
  sheetElements: string[],
  headerSheetIndexes: number[],
): XmlFiles {
  const result = { ...files };

  /** The first group of `pattern` is one element of the list. */
  function replaceList(
    path: string,
    pattern: RegExp,
    createElement: (sheetNumber: number, template: string) => string,
  ): void {
    result[path] = (files[path] ?? '').replace(pattern, (_, template: string) =>
      sheetElements.map((__, index) => createElement(index + 1, template)).join(''),
    );
  }

  const renamePath = (xml: string, sheetNumber: number): string =>
    xml.replace(/sheet\d+\.xml/, `sheet${sheetNumber}.xml`);
  replaceList(
    '[Content_Types].xml',
    /(<Override PartName="\/xl\/worksheets\/[^>]*>)+/,
    (sheetNumber, template) => renamePath(template, sheetNumber),
  );
  replaceList(
    'xl/_rels/workbook.xml.rels',
    /(<Relationship [^>]*Target="worksheets\/[^>]*>)+/,
    (sheetNumber, template) =>
      renamePath(template, sheetNumber).replace(/Id="\w+"/, `Id="${getRelationshipId(sheetNumber)}"`),
  );
  replaceList(WORKBOOK_PATH, /(<sheet [^>]*>)+/, (sheetNumber) =>
    (sheetElements[sheetNumber - 1] ?? '')
      .replace(/sheetId="\d+"/, `sheetId="${sheetNumber}"`)
      .replace(/r:id="\w+"/, `r:id="${getRelationshipId(sheetNumber)}"`),
  );
  const printTitles = formatPrintTitles(sheetElements, headerSheetIndexes);
  result[WORKBOOK_PATH] = (result[WORKBOOK_PATH] ?? '').replace(
    '</sheets>',
    (endTag) => endTag + printTitles,
  );
  // The properties may list the sheet names too, but need not.
  replaceList('docProps/app.xml', /(<HeadingPairs>.*<\/TitlesOfParts>)/, () => '');
  return result;
}
