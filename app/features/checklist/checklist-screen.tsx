import { cardEntity, findCardByTender } from '@tender-finder/domain/funnel';
import { summarizeObject } from '@tender-finder/domain/tenders';
import {
  CHECKLIST_GROUP_NAMES,
  checklistSwitchEntity,
  listChecklistNotes,
} from '@tender-finder/domain/vault';
import { observer } from 'mobx-react-lite';
import { type ScreenProps, useAppNavigation } from '../../platform/navigation';
import { useNow } from '../../platform/use-now';
import {
  ListCard,
  ListRow,
  Notice,
  QueryContent,
  Screen,
  Section,
  Text,
  useActionRunner,
} from '../../ui';
import { useCompany } from '../companies';
import { useTender } from '../tenders';
import { ChecklistItemRow } from './checklist-item-row';
import { ChecklistSummary, type NamedTender } from './checklist-summary';
import { useChecklist } from './use-checklist';

const ChecklistContent = observer(function ChecklistContent({
  tender,
}: {
  tender?: NamedTender;
}) {
  const navigation = useAppNavigation();
  const { company, replica } = useCompany();
  const runAction = useActionRunner();
  const checklist = useChecklist(useNow(), tender);
  const controlNumber = tender?.controlNumber ?? null;

  function switchItem(itemId: string, isRequired: boolean): void {
    const existing = replica
      .listRows(checklistSwitchEntity)
      .find(
        (row) => row.itemId === itemId && row.controlNumber === controlNumber,
      );
    if (existing)
      replica.updateRow(checklistSwitchEntity, existing.id, { isRequired });
    else
      replica.createRow(checklistSwitchEntity, {
        controlNumber,
        itemId,
        isRequired,
      });
  }

  return (
    <>
      <ChecklistSummary checklist={checklist} tender={tender} />
      <Text variant="caption" color="muted">
        Lista baseada na Lei 14.133/2021. Quem decide é o edital: ligue ou
        desligue cada item{' '}
        {tender
          ? 'só para esta licitação'
          : 'para todas as licitações da empresa'}
        .
      </Text>
      {Object.entries(CHECKLIST_GROUP_NAMES).map(([group, groupName]) => {
        const rows = checklist.rows.filter(({ item }) => item.group === group);
        return (
          <Section key={group} title={groupName}>
            <ListCard>
              {rows.map((row) => (
                <ChecklistItemRow
                  key={row.item.id}
                  row={row}
                  onSwitch={(isRequired) =>
                    runAction(() => switchItem(row.item.id, isRequired))
                  }
                />
              ))}
            </ListCard>
            {listChecklistNotes(rows, company.size).map((note) => (
              <Notice key={note} message={note} />
            ))}
          </Section>
        );
      })}
      {tender && (
        <ListCard>
          <ListRow
            title="Checklist padrão da empresa"
            description="Vale para todas as licitações"
            onPress={() => navigation.push('Checklist')}
          />
        </ListCard>
      )}
    </>
  );
});

export const ChecklistScreen = observer(function ChecklistScreen({
  route,
}: ScreenProps<'Checklist'>) {
  const controlNumber = route.params?.controlNumber;
  const cards = useCompany().replica.listRows(cardEntity);
  // A card carries what the checklist needs, also offline.
  const card = findCardByTender(cards, controlNumber ?? '');
  const tenderQuery = useTender(card ? undefined : controlNumber);

  return (
    <Screen title="Checklist de habilitação">
      {controlNumber && !card ? (
        <QueryContent query={tenderQuery}>
          {(tender) => (
            <ChecklistContent
              tender={{ ...tender, summary: summarizeObject(tender.object) }}
            />
          )}
        </QueryContent>
      ) : (
        <ChecklistContent
          tender={card && { ...card.tender, controlNumber: card.controlNumber }}
        />
      )}
    </Screen>
  );
});
