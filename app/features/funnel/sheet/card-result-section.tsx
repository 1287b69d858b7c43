import type { Card } from '@tender-finder/domain/funnel';
import type { ReactElement } from 'react';
import { Notice } from '../../../ui';
import { ResultSection } from '../../bids';
import { useFunnel } from '../use-funnel';
import { useEditError } from './use-edit-error';

export function CardResultSection({ card }: { card: Card }): ReactElement {
  const funnel = useFunnel();
  const { error, runEdit } = useEditError();
  return (
    <>
      <ResultSection
        card={card}
        onMove={(column) =>
          runEdit(() => funnel.moveCard(card.id, { column, index: 0 }))
        }
      />
      <Notice tone="danger" message={error} />
    </>
  );
}
