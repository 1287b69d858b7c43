import { describeDeadline, type Tender } from '@tender-finder/domain/tenders';
import type { ReactElement } from 'react';
import { Tag } from '../../ui';

interface DeadlineTagProps {
  tender: Pick<Tender, 'status' | 'proposalCloseAt'>;
  now: Date;
}

export function DeadlineTag({ tender, now }: DeadlineTagProps): ReactElement {
  return <Tag {...describeDeadline(tender, now)} />;
}
