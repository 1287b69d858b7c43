import { STATE_NAMES, type Uf, UFS } from '@tender-finder/domain/places';
import { MODALITIES } from '@tender-finder/domain/tenders';
import { type ReactElement, useState } from 'react';
import {
  Button,
  ChipGroup,
  Field,
  type FieldProps,
  type ListValueProps,
} from '../../ui';

const STATE_OPTIONS = [...UFS].sort().map((uf) => ({
  value: uf,
  label: uf,
  description: `${STATE_NAMES[uf]} (${uf})`,
}));

const COMMON_MODALITY_COUNT = 4;

export function StatesField({
  value,
  onChange,
  ...field
}: FieldProps & ListValueProps<Uf>): ReactElement {
  return (
    <Field {...field}>
      <ChipGroup options={STATE_OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}

export function ModalitiesField({
  value,
  onChange,
  ...field
}: FieldProps & ListValueProps<number>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const options = MODALITIES.filter(
    ({ code }, index) =>
      isExpanded || index < COMMON_MODALITY_COUNT || value.includes(code),
  ).map(({ code, name }) => ({ value: code, label: name }));
  return (
    <Field {...field}>
      <ChipGroup options={options} value={value} onChange={onChange} />
      {!isExpanded && (
        <Button
          label="Outras modalidades"
          variant="text"
          onPress={() => setIsExpanded(true)}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
    </Field>
  );
}
