interface Unit {
  symbol: string;
  factor: number;
}

const UNIT_SPELLINGS: [symbol: string, factor: number, spellings: string][] = [
  ['ml', 1, 'ml mls mililitro mililitros'],
  ['ml', 1000, 'l lt lts litro litros'],
  ['mg', 1, 'mg miligrama miligramas'],
  ['mcg', 1, 'mcg micrograma microgramas'],
  ['g', 1, 'g gr grs grama gramas'],
  ['g', 1000, 'kg kgs quilo quilos kilo kilos quilograma quilogramas'],
  ['ton', 1, 'ton tonelada toneladas'],
  // Cable sections are written with and without the square.
  ['mm', 1, 'mm mm2 milimetro milimetros'],
  ['cm', 1, 'cm cms centimetro centimetros'],
  ['m', 1, 'm mt mts metro metros'],
  ['m2', 1, 'm2'],
  ['m3', 1, 'm3'],
  // Inches are mostly written with a sign, which is not read, or with nothing.
  ['', 1, 'pol polegada polegadas'],
  ['w', 1, 'w watt watts'],
  ['w', 1000, 'kw'],
  ['v', 1, 'v volt volts'],
  ['va', 1, 'va'],
  ['va', 1000, 'kva'],
  ['ah', 1, 'ah amp ampere amperes'],
  ['btu', 1, 'btu btus'],
  ['gb', 1, 'gb giga gigas'],
  ['tb', 1, 'tb'],
  ['cv', 1, 'cv hp'],
  ['ui', 1, 'ui'],
  ['%', 1, '%'],
];

const UNITS_BY_SPELLING = new Map<string, Unit>(
  UNIT_SPELLINGS.flatMap(([symbol, factor, spellings]) =>
    spellings.split(' ').map((spelling) => [spelling, { symbol, factor }]),
  ),
);

const THOUSANDS_SEPARATED = /^[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/;

/** `12.000` becomes `12000`; `2,50` and `02.5` become `2.5`. */
export function normalizeNumber(text: string): string {
  const digits = THOUSANDS_SEPARATED.test(text)
    ? text.replaceAll('.', '')
    : text;
  const value = Number(digits.replace(',', '.'));
  return value <= Number.MAX_SAFE_INTEGER ? String(value) : text;
}

/** Returns undefined when `foldedUnit` is not a unit of measurement. */
export function normalizeMeasure(
  number: string,
  foldedUnit: string,
): { term: string; unit: string } | undefined {
  const unit = UNITS_BY_SPELLING.get(foldedUnit);
  if (!unit) return undefined;
  const amount = Number((Number(number) * unit.factor).toFixed(4));
  // A fraction such as 3/4 is not a JavaScript number.
  const term = Number.isNaN(amount)
    ? `${number}${unit.symbol}`
    : `${amount}${unit.symbol}`;
  return { term, unit: unit.symbol };
}
