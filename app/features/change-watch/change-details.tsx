import {
  type ChangeEvent,
  describeChange,
  type WatchedChange,
} from '@tender-finder/domain/change-watch';
import { formatDateTime } from '@tender-finder/domain/time';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { Column, Icon, type IconSource, Row, Text } from '../../ui';

export const CHANGE_ICONS: Record<WatchedChange['kind'], IconSource> = {
  status: CircleAlert,
  closing: CalendarClock,
  attachments: Paperclip,
};

/** Each change of `event` with its values before and after. */
export function ChangeDetails({
  event,
  now,
}: {
  event: ChangeEvent;
  now: Date;
}): ReactElement {
  return (
    <Column gap={2}>
      {event.changes.map((change) => {
        const { headline, detail, tone } = describeChange(change, now);
        return (
          <Column key={change.kind} gap={2}>
            <Row gap={6}>
              <Icon source={CHANGE_ICONS[change.kind]} size={15} color={tone} />
              <Text variant="label" color={tone}>
                {headline}
              </Text>
            </Row>
            <Text variant="caption">{detail}</Text>
          </Column>
        );
      })}
      <Text variant="caption" color="muted">
        Visto no PNCP em {formatDateTime(event.detectedAt)}
      </Text>
    </Column>
  );
}
