type DecimalSeparator = '.' | ',';

export interface Amount {
  value: number;
  /** An Excel number format that shows the digits, grouping and unit of the source text. */
  numberFormat: string;
}

const AMOUNT = /^(\(?)([-−]?)([$€£¥₹₩₺₪]\s?)?([-−]?)(\d(?:[\d.,'’\s]*\d)?)(\s?[$€£¥₹₩₺₪₽%])?(\)?)$/;
const DIGITS_BY_SEPARATOR: Record<DecimalSeparator, RegExp> = {
  '.': /^(0|[1-9]\d*|[1-9]\d{0,2}(?:[,'’ ]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d+))?$/,
  ',': /^(0|[1-9]\d*|[1-9]\d{0,2}(?:[.'’ ]\d{3})+)(?:,(\d+))?$/,
};
/** Excel keeps 15 significant digits. */
const MAX_DIGIT_COUNT = 15;
/** Telephone and account numbers are written as ten or more digits, or in groups with spaces or dots. */
const IDENTIFIER = /^(\d{10,}|\d+( \d+)+|\d+(\.\d+){2,})$/;

function quoteUnit(unit: string): string {
  return unit === '' || unit.endsWith('%') ? unit : `"${unit}"`;
}

/** Returns the match of `AMOUNT`, which does not depend on the decimal separator. */
function matchAmount(text: string): RegExpExecArray | null {
  const normalizedText = text.replace(/[\u00A0\u2009\u202F]/g, ' ');
  const match = AMOUNT.exec(normalizedText);
  return match && !IDENTIFIER.test(normalizedText) ? match : null;
}

function parseWithSeparator(match: RegExpExecArray, separator: DecimalSeparator): Amount | null {
  const [
    text,
    opening = '',
    outerSign = '',
    prefix = '',
    innerSign = '',
    digits = '',
    suffix = '',
    closing = '',
  ] = match;
  const [, groupedInteger, fraction = ''] = DIGITS_BY_SEPARATOR[separator].exec(digits) ?? [];
  const signCount = (opening + outerSign + innerSign).length;
  if (groupedInteger === undefined || signCount > 1 || opening.length !== closing.length) return null;
  const integer = groupedInteger.replace(/\D/g, '');
  // "(1)" is a footnote or a clause label as often as it is a negative amount.
  if (integer.length + fraction.length > MAX_DIGIT_COUNT || text === `(${integer})`) return null;

  const isPercentage = suffix.endsWith('%');
  const magnitude = Number(`${integer}.${fraction}e${isPercentage ? -2 : 0}`);
  const digitFormat =
    (integer === groupedInteger ? '0' : '#,##0') + (fraction && `.${'0'.repeat(fraction.length)}`);
  const format = quoteUnit(prefix) + digitFormat + quoteUnit(suffix);
  return {
    value: signCount > 0 ? -magnitude : magnitude,
    numberFormat: opening ? `${format};(${format})` : format,
  };
}

/**
 * Reads the amounts of one column. "1,234" reads as two different values, so it counts only where the
 * column shows its decimal separator. Add all texts before parsing one.
 */
export class AmountColumn {
  hasAmounts = false;
  private usesDot = false;
  private usesComma = false;

  addText(text: string): void {
    const match = matchAmount(text);
    if (!match) return;
    const dot = parseWithSeparator(match, '.');
    const comma = parseWithSeparator(match, ',');
    this.usesDot ||= dot !== null && comma === null;
    this.usesComma ||= comma !== null && dot === null;
    this.hasAmounts ||= this.selectAmount(dot, comma) !== null;
  }

  /** Returns null where `text` must stay text. */
  parseAmount(text: string): Amount | null {
    const match = matchAmount(text);
    return match && this.selectAmount(parseWithSeparator(match, '.'), parseWithSeparator(match, ','));
  }

  private selectAmount(dot: Amount | null, comma: Amount | null): Amount | null {
    if (!dot || !comma || dot.value === comma.value) return dot ?? comma;
    if (this.usesDot === this.usesComma) return null;
    return this.usesDot ? dot : comma;
  }
}
