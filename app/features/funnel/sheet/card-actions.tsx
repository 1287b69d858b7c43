import type { Card } from '@tender-finder/domain/funnel';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { ListCard, ListRow, Notice, useConfirm } from '../../../ui';
import { useFunnel } from '../use-funnel';
import { useEditError } from './use-edit-error';

export const CardActions = observer(function CardActions({
  card,
  onDelete,
}: {
  card: Card;
  onDelete: () => void;
}) {
  const funnel = useFunnel();
  const confirm = useConfirm();
  const { error, runEdit } = useEditError();
  const { column } = card.placement;

  async function stopTracking(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Deixar de acompanhar?',
      message:
        'O cartão sai do funil de toda a equipe, com as anotações, o valor da proposta e a planilha de preços.',
      confirmLabel: 'Remover do funil',
      isDestructive: true,
    });
    if (isConfirmed) runEdit(onDelete);
  }

  return (
    <>
      <ListCard>
        {funnel.getCardIndex(card.id, column) > 0 && (
          <ListRow
            icon={ArrowUpToLine}
            title="Levar ao topo da coluna"
            trailing={null}
            onPress={() =>
              runEdit(() => funnel.moveCard(card.id, { column, index: 0 }))
            }
          />
        )}
        <ListRow
          icon={Trash}
          title="Deixar de acompanhar"
          color="danger"
          trailing={null}
          onPress={() => void stopTracking()}
        />
      </ListCard>
      <Notice tone="danger" message={error} />
    </>
  );
});
