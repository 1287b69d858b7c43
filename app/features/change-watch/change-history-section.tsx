import { changeHistoryEntity } from '@tender-finder/domain/change-watch';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Card, InlineButton, Row, Section } from '../../ui';
import { useCompany } from '../companies';
import { ChangeDetails } from './change-details';

const COLLAPSED_EVENT_COUNT = 2;

export const ChangeHistorySection = observer(function ChangeHistorySection({
  cardId,
  now,
}: {
  cardId: string;
  now: Date;
}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const events = useCompany().replica.findRow(
    changeHistoryEntity,
    cardId,
  )?.events;
  if (!events) return null;
  const shownEvents = isExpanded
    ? events
    : events.slice(0, COLLAPSED_EVENT_COUNT);
  return (
    <Section title="Mudanças na licitação">
      <Card style={{ gap: 14 }}>
        {shownEvents.map((event) => (
          <ChangeDetails key={event.id} event={event} now={now} />
        ))}
        {shownEvents.length < events.length && (
          <Row>
            <InlineButton
              label={`Ver as ${events.length} mudanças`}
              onPress={() => setIsExpanded(true)}
            />
          </Row>
        )}
      </Card>
    </Section>
  );
});
