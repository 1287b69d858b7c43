import { memberEntity } from '@tender-finder/domain/companies';
import type { Card } from '@tender-finder/domain/funnel';
import { formatDateTime } from '@tender-finder/domain/time';
import { observer } from 'mobx-react-lite';
import { Text } from '../../../ui';
import { useCompany } from '../../companies';

export const LastChange = observer(function LastChange({
  card: { updatedAt, updatedBy, isPending },
}: {
  card: Card;
}) {
  const { replica } = useCompany();
  const author = updatedBy && replica.findRow(memberEntity, updatedBy);
  return (
    <Text variant="caption" color="muted" align="center">
      {author ? `Alterado por ${author.name}` : 'Alterado'} em{' '}
      {formatDateTime(updatedAt)}
      {isPending && ' · aguardando envio'}
    </Text>
  );
});
