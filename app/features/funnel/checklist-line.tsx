import type { Card } from '@tender-finder/domain/funnel';
import { observer } from 'mobx-react-lite';
import { describeChecklist, useChecklist } from '../checklist';
import { CardLine } from './card-line';

export const ChecklistLine = observer(function ChecklistLine({
  card: { controlNumber, tender },
  now,
}: {
  card: Card;
  now: Date;
}) {
  const checklist = useChecklist(now, { ...tender, controlNumber });
  return <CardLine {...describeChecklist(checklist)} maxLineCount={2} />;
});
