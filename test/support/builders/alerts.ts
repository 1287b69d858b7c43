import {
  type AlertHit,
  type AlertProfileFields,
  EMPTY_ALERT_CRITERIA,
} from '@tender-finder/domain/alerts';
import { TEST_NOW } from '../test-clock';
import { buildTender } from './tenders';

export function buildAlertProfileFields(
  overrides: Partial<AlertProfileFields> = {},
): AlertProfileFields {
  return {
    ...EMPTY_ALERT_CRITERIA,
    name: 'Cadeira – SP',
    keywords: ['cadeira'],
    ufs: ['SP'],
    active: true,
    ...overrides,
  };
}

export function buildAlertHit(alertProfileId: string): AlertHit {
  const tender = buildTender({ object: 'Aquisição de cadeiras giratórias' });
  return {
    controlNumber: tender.controlNumber,
    tender: { ...tender, matchedItem: null },
    reasons: [
      { alertProfileId, profileName: 'Cadeira – SP', keywords: ['cadeira'] },
    ],
    createdAt: TEST_NOW,
    read: false,
  };
}
