import { memberEntity } from '@tender-finder/domain/companies';
import type { Card } from '@tender-finder/domain/funnel';
import { observer } from 'mobx-react-lite';
import { SelectField } from '../../../ui';
import { useCompany } from '../../companies';
import { useFunnel } from '../use-funnel';
import { useEditError } from './use-edit-error';

const NO_ASSIGNEE = { value: '', label: 'Ninguém' };

export const AssigneeField = observer(function AssigneeField({
  card,
}: {
  card: Card;
}) {
  const funnel = useFunnel();
  const { error, runEdit } = useEditError();
  const members = useCompany().replica.listRows(memberEntity);
  const options = members
    .map(({ id, name, email }) => ({
      value: id,
      label: name,
      description: email,
    }))
    .sort((left, right) => left.label.localeCompare(right.label, 'pt-BR'));
  // A card keeps the id of a member who has left, and reads as unassigned.
  const assignee = members.find(({ id }) => id === card.assigneeId);

  return (
    <SelectField
      label="Responsável"
      options={[NO_ASSIGNEE, ...options]}
      value={assignee?.id ?? NO_ASSIGNEE.value}
      error={error}
      onChange={(memberId) =>
        runEdit(() =>
          funnel.updateCard(card.id, { assigneeId: memberId || null }),
        )
      }
    />
  );
});
