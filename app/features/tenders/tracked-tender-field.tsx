import { cardEntity } from '@tender-finder/domain/funnel';
import { summarizeObject } from '@tender-finder/domain/tenders';
import { observer } from 'mobx-react-lite';
import { type Option, SelectField } from '../../ui';
import { useCompany } from '../companies';
import { useTender } from './use-tender';

const NO_TENDER: Option<string> = { value: '', label: 'Nenhuma' };

interface TrackedTenderFieldProps {
  /** A control number. It may name a tender that is not tracked. */
  value: string | null | undefined;
  onChange: (controlNumber: string | null) => void;
}

/** An optional choice among the tenders in the funnel that were not lost or dropped. */
export const TrackedTenderField = observer(function TrackedTenderField({
  value,
  onChange,
}: TrackedTenderFieldProps) {
  const { replica } = useCompany();
  const options: Option<string>[] = replica
    .listRows(cardEntity)
    .filter(({ placement }) => !['lost', 'dropped'].includes(placement.column))
    .map(({ controlNumber, tender }) => ({
      value: controlNumber,
      label: tender.summary,
      description: tender.buyerName,
    }));
  const unlistedValue = options.some((option) => option.value === value)
    ? undefined
    : (value ?? undefined);
  const { data: unlistedTender } = useTender(unlistedValue);
  if (unlistedValue) {
    options.unshift({
      value: unlistedValue,
      label: unlistedTender
        ? summarizeObject(unlistedTender.object)
        : unlistedValue,
    });
  }

  return (
    <SelectField
      label="Licitação"
      hint={
        options.length === 0
          ? 'As licitações que você acompanha aparecem aqui.'
          : undefined
      }
      options={[NO_TENDER, ...options]}
      value={value ?? NO_TENDER.value}
      onChange={(controlNumber) => onChange(controlNumber || null)}
    />
  );
});
