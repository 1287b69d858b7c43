import { isPaywallRefusal } from '@tender-finder/domain/billing';
import { capitalize } from '@tender-finder/domain/text';
import { formatDateTime } from '@tender-finder/domain/time';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../platform/navigation';
import {
  Button,
  Card,
  Column,
  EmptyState,
  Notice,
  Row,
  Screen,
  Text,
  useActionRunner,
  useConfirm,
} from '../../ui';
import {
  describeFields,
  describeMutation,
  REFUSAL_MESSAGES,
} from './describe-edit';
import type { OutboxEntry } from './outbox';
import type { Replica } from './replica';
import { useSync } from './sync-context';

interface ParkedRow {
  replica: Replica;
  entries: OutboxEntry[];
}

/** A row's edits build on each other, so they are retried or discarded together. */
function groupParkedEntries(replicas: Replica[]): Map<string, ParkedRow> {
  const groups = new Map<string, ParkedRow>();
  for (const replica of replicas) {
    for (const entry of replica.outbox.parked) {
      const key = `${replica.scope.id}/${entry.mutation.entity}/${entry.mutation.rowId}`;
      groups.set(key, {
        replica,
        entries: [...(groups.get(key)?.entries ?? []), entry],
      });
    }
  }
  return groups;
}

function ParkedRowCard({ replica, entries }: ParkedRow): ReactElement {
  const { entities } = useSync();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const runAction = useActionRunner();
  const refusal = entries[0]?.refusal ?? 'failed';

  async function discardEntries(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Descartar alteração?',
      message: 'Ela não foi gravada e será perdida.',
      confirmLabel: 'Descartar',
      isDestructive: true,
    });
    if (isConfirmed) entries.forEach((entry) => replica.outbox.remove(entry));
  }

  return (
    <Card>
      {entries.map(({ mutation }) => (
        <Column key={mutation.id} gap={2}>
          <Text variant="strong">{describeMutation(entities, mutation)}</Text>
          <Text variant="caption" color="muted">
            {formatDateTime(mutation.editedAt)}
          </Text>
          {describeFields(entities, mutation).map((line) => (
            <Text key={line} selectable>
              {capitalize(line)}
            </Text>
          ))}
        </Column>
      ))}
      <Notice
        tone="warning"
        message={REFUSAL_MESSAGES[refusal]}
        action={
          isPaywallRefusal(refusal)
            ? {
                label: 'Ver planos',
                onPress: () => navigation.navigate('Paywall'),
              }
            : undefined
        }
      />
      <Row wrap justify="flex-end">
        <Button
          label="Descartar"
          variant="text"
          onPress={() => runAction(discardEntries)}
        />
        <Button
          label="Tentar de novo"
          variant="secondary"
          onPress={() => runAction(() => replica.retryEntries(entries))}
        />
      </Row>
    </Card>
  );
}

export const UnsyncedEditsScreen = observer(function UnsyncedEditsScreen() {
  const groups = groupParkedEntries(useSync().replicas);
  return (
    <Screen title="Não sincronizado">
      {groups.size === 0 && (
        <EmptyState
          icon={CircleCheck}
          title="Nada pendente"
          message="Nenhuma alteração foi recusada."
        />
      )}
      {[...groups].map(([key, group]) => (
        <ParkedRowCard key={key} {...group} />
      ))}
    </Screen>
  );
});
