import {
  STATE_NAMES,
  type Uf,
  UFS,
  ufSchema,
} from '@tender-finder/domain/places';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { Chip, OptionSheet } from '../../ui';

const ALL_STATES = { value: '', label: 'Todo o Brasil' };
const STATE_OPTIONS = [
  ALL_STATES,
  ...UFS.map((uf) => ({ value: uf, label: STATE_NAMES[uf] })),
];

/** Any text that is not a state's code means the whole country. */
export function parseUf(text: string | undefined): Uf | undefined {
  return ufSchema.safeParse(text?.toUpperCase()).data;
}

export interface StateChipProps {
  uf: Uf | undefined;
  onChange: (uf: Uf | undefined) => void;
}

export function StateChip({ uf, onChange }: StateChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = uf ? STATE_NAMES[uf] : ALL_STATES.label;
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`Local das compras: ${label}`}
        isSelected={uf !== undefined}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Local das compras"
          options={STATE_OPTIONS}
          value={uf ?? ALL_STATES.value}
          onChange={(value) => onChange(parseUf(value))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
