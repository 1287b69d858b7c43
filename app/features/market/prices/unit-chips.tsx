import type { PriceEvidence } from '@tender-finder/domain/market';
import { formatUnit } from '@tender-finder/domain/tenders';
import type { ReactElement } from 'react';
import { Chip, Row } from '../../../ui';

interface UnitChipsProps {
  evidence: PriceEvidence;
  onChange: (unit: string) => void;
}

/** The units in which the product was bought, with the priced one selected. */
export function UnitChips({
  evidence,
  onChange,
}: UnitChipsProps): ReactElement | null {
  const units = [...new Set([...evidence.units, evidence.unit])].filter(
    Boolean,
  );
  if (units.length === 0) return null;
  return (
    <Row wrap role="radiogroup" aria-label="Unidade">
      {units.map((unit) => (
        <Chip
          key={unit}
          role="radio"
          label={`por ${formatUnit(unit)}`}
          isSelected={unit === evidence.unit}
          onPress={() => onChange(unit)}
        />
      ))}
    </Row>
  );
}
