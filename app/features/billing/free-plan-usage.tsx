import {
  fitsFreeLimits,
  FREE_LIMITS,
  LIMITED_ENTITY_NAMES,
  type LimitedEntityName,
  type RowCounts,
} from '@tender-finder/domain/billing';
import { useMutation } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { getUserMessage } from '../../platform/api/errors';
import { Button, ListCard, ListRow, Notice, Section, Tag } from '../../ui';
import { useCompanies } from '../companies';
import { useSync } from '../sync';
import { useBilling } from './billing-context';
import { useEntitlement } from './use-entitlement';

const ENTITY_LABELS: Record<LimitedEntityName, string> = {
  card: 'Licitações no funil',
  document: 'Documentos no cofre',
  alertProfile: 'Alertas',
};

/** The company's use of the free limits, and an expired company's way back to them. */
export const FreePlanUsage = observer(function FreePlanUsage() {
  const { entitlementStore } = useBilling();
  const { isReadOnly } = useEntitlement();
  const company = useCompanies().current;
  const sync = useSync();
  const choice = useMutation({
    mutationFn: (companyId: string) =>
      entitlementStore.chooseFreePlan(companyId),
  });
  const replica = company && sync.findReplica(company.id);
  if (!company || !replica) return null;

  const rowCounts = Object.fromEntries(
    LIMITED_ENTITY_NAMES.map((name) => [name, replica.countRows(name)]),
  ) as RowCounts;
  const isWithinLimits = fitsFreeLimits(rowCounts);
  return (
    <Section title="Limites do plano gratuito">
      <ListCard>
        {LIMITED_ENTITY_NAMES.map((name) => (
          <ListRow
            key={name}
            title={ENTITY_LABELS[name]}
            trailing={
              <Tag
                label={`${rowCounts[name]} de ${FREE_LIMITS[name]}`}
                tone={
                  rowCounts[name] > FREE_LIMITS[name] ? 'danger' : 'neutral'
                }
              />
            }
          />
        ))}
      </ListCard>
      {isReadOnly && !isWithinLimits && (
        <Notice message="Para continuar no plano gratuito, exclua o que passa dos limites. Baixar, exportar e excluir sempre funcionam." />
      )}
      {choice.error && (
        <Notice tone="danger" message={getUserMessage(choice.error)} />
      )}
      {isReadOnly && company.role === 'admin' && (
        <Button
          label="Continuar no plano gratuito"
          variant="secondary"
          isDisabled={!isWithinLimits}
          isLoading={choice.isPending}
          onPress={() => choice.mutate(company.id)}
        />
      )}
    </Section>
  );
});
