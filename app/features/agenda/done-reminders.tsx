import {
  DONE_REMINDER_RETENTION_DAYS,
  reminderEntity,
} from '@tender-finder/domain/agenda';
import { formatDateTime } from '@tender-finder/domain/time';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import {
  Button,
  CheckRow,
  Column,
  ListCard,
  Text,
  useActionRunner,
} from '../../ui';
import { useCompany } from '../companies';

export const DoneReminders = observer(function DoneReminders() {
  const { replica } = useCompany();
  const runAction = useActionRunner();
  const [isExpanded, setIsExpanded] = useState(false);
  const reminders = replica
    .listRows(reminderEntity)
    .filter(({ done }) => done)
    .sort((left, right) => Date.parse(right.dueAt) - Date.parse(left.dueAt));
  if (reminders.length === 0) return null;

  return (
    <Column gap={8}>
      <Button
        variant="text"
        label={`${isExpanded ? 'Ocultar' : 'Ver'} concluídos (${reminders.length})`}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          <ListCard>
            {reminders.map(({ id, title, dueAt }) => (
              <CheckRow
                key={id}
                title={title}
                description={formatDateTime(dueAt)}
                value
                onChange={(done) =>
                  runAction(() =>
                    replica.updateRow(reminderEntity, id, { done }),
                  )
                }
              />
            ))}
          </ListCard>
          <Text variant="caption" color="muted" align="center">
            Os concluídos são apagados {DONE_REMINDER_RETENTION_DAYS} dias
            depois da data.
          </Text>
        </>
      )}
    </Column>
  );
});
