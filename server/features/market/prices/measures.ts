import type { Token } from '../../search';

/**
 * A dose, a dimension or a size. A bare number has an empty unit. It is a
 * tuple because a large request reads tens of thousands of them as JSON.
 */
export type Measure = [unit: string, baseAmount: string, writtenAmount: string];

/** Units that the analyser keeps apart although they measure the same thing. */
const BASE_UNITS: Record<string, [unit: string, factor: number]> = {
  mcg: ['mg', 0.001],
  g: ['mg', 1000],
  cm: ['mm', 10],
  m: ['mm', 1000],
};

const MIN_CONTENT_AMOUNTS: Record<string, number> = { mg: 10_000, ml: 50 };

// The denominator of a concentration: the `/ml` of `50 mg/ml`, the `/5 ml` of `250 mg/5 ml`.
const DENOMINATOR = /^\s*\/?\s*(ml|g)\b|^\s*\/\s*([\d,.]+)\s*(ml)\b/i;

function formatAmount(amount: number, writtenAmount: string): string {
  // A fraction such as 3/4 is not a JavaScript number.
  return Number.isFinite(amount)
    ? String(Number(amount.toPrecision(5)))
    : writtenAmount;
}

/** Reads a number token of `text`. `1 g/2 ml` has the base amount of `500 mg/ml`. */
export function readMeasures(text: string, token: Token): Measure[] {
  if (!token.measure) return [['', token.term, token.term]];
  const { number, unit } = token.measure;
  const [baseUnit, baseFactor] = BASE_UNITS[unit] ?? [unit, 1];
  // `5 L` has the number `5`, the unit `ml` and the term `5000ml`.
  const termFactor = parseFloat(token.term) / parseFloat(number) || 1;
  const factor = baseFactor * termFactor;
  if (baseUnit !== 'mg' && baseUnit !== 'ui')
    return [[baseUnit, formatAmount(Number(number) * factor, number), number]];

  const [, plainUnit, divisor = '1', denominatorUnit = plainUnit] =
    DENOMINATOR.exec(text.slice(token.end)) ?? [];
  const scale = factor / Number(divisor.replace(',', '.'));
  // `25/250 mg` is the doses of two ingredients.
  return number
    .split('/')
    .map((amount) => [
      denominatorUnit
        ? `${baseUnit}/${denominatorUnit.toLowerCase()}`
        : baseUnit,
      formatAmount(Number(amount) * scale, amount),
      amount,
    ]);
}

/** A strength of 1% is 10 mg in a millilitre or a gram. */
function toPercent(unit: string, baseAmount: string): number {
  if (unit === '%') return Number(baseAmount);
  return unit === 'mg/ml' || unit === 'mg/g' ? Number(`${baseAmount}e-1`) : NaN;
}

/** Buyers drop a unit or a denominator: `500`, `500 mg` and `500 mg/ml` agree. */
export function isSameMeasure(
  [leftUnit, leftAmount, leftWritten]: Measure,
  [rightUnit, rightAmount, rightWritten]: Measure,
): boolean {
  if (leftUnit === rightUnit) return leftAmount === rightAmount;
  if (leftUnit === '%' || rightUnit === '%') {
    if (toPercent(leftUnit, leftAmount) === toPercent(rightUnit, rightAmount))
      return true;
  }
  return (
    leftWritten === rightWritten &&
    (leftUnit === '' ||
      rightUnit === '' ||
      leftUnit.startsWith(`${rightUnit}/`) ||
      rightUnit.startsWith(`${leftUnit}/`))
  );
}

/** The elements of `measures` that `otherMeasures` does not state. */
export function listUnsharedMeasures(
  measures: Measure[],
  otherMeasures: Measure[],
): Measure[] {
  return measures.filter(
    (measure) => !otherMeasures.some((other) => isSameMeasure(measure, other)),
  );
}

export function listSharedMeasures(
  measures: Measure[],
  otherMeasures: Measure[],
): Measure[] {
  return measures.filter((measure) =>
    otherMeasures.some((other) => isSameMeasure(measure, other)),
  );
}

/** The mass or the volume of a whole package: 400 g, 5 litres. */
export function isContent([unit, baseAmount]: Measure): boolean {
  return Number(baseAmount) >= (MIN_CONTENT_AMOUNTS[unit] ?? Infinity);
}

/** The strength of a medicine: 25 mg, 50 mg/ml, 5.000 UI. */
export function isDose(measure: Measure): boolean {
  return /^(mg|ui)/.test(measure[0]) && !isContent(measure);
}
