import { findChallengeDeadline } from '@tender-finder/domain/agenda';
import type { Tender } from '@tender-finder/domain/tenders';
import { formatDate, toBrasiliaDate } from '@tender-finder/domain/time';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { Notice } from '../../ui';

interface ChallengeNoticeProps {
  tender: Tender;
  now: Date;
}

export function ChallengeNotice({
  tender,
  now,
}: ChallengeNoticeProps): ReactElement | null {
  const deadline = findChallengeDeadline(tender, toBrasiliaDate(now));
  if (!deadline) return null;
  return (
    <Notice
      icon={Scale}
      message={`Impugnação e esclarecimentos até ${formatDate(deadline.date)}. ${deadline.description}`}
    />
  );
}
