import {
  changeHistoryEntity,
  describeChange,
  findMainChange,
} from '@tender-finder/domain/change-watch';
import { observer } from 'mobx-react-lite';
import { CHANGE_ICONS } from '../change-watch';
import { useCompany } from '../companies';
import { CardLine } from './card-line';

export const ChangeLine = observer(function ChangeLine({
  cardId,
  now,
}: {
  cardId: string;
  now: Date;
}) {
  const history = useCompany().replica.findRow(changeHistoryEntity, cardId);
  const change = history && findMainChange(history.events);
  if (!change) return null;
  const { headline, tone } = describeChange(change, now);
  return (
    <CardLine
      icon={CHANGE_ICONS[change.kind]}
      text={headline}
      color={tone}
      maxLineCount={2}
    />
  );
});
