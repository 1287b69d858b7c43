import { type CalendarDate, type Instant, toBrasiliaDate } from '../time';
import { CHECKLIST_ITEMS, type ChecklistItem } from './checklist-items';
import type { ChecklistSwitch } from './checklist-switch';
import type { DocumentFields, Restriction } from './document';
import { compareByExpiry, isValidOn } from './document-status';

export type ChecklistDocument = Pick<
  DocumentFields,
  'type' | 'expiresAt' | 'restriction'
>;

type ChecklistState =
  'valid' | 'expires_before_closing' | Restriction | 'expired' | 'missing';

export type ChecklistColor = 'green' | 'amber' | 'red' | 'grey';

/** From best to worst. */
const STATE_COLORS: Record<ChecklistState, ChecklistColor> = {
  valid: 'green',
  expires_before_closing: 'amber',
  positive: 'red',
  not_for_tenders: 'red',
  expired: 'red',
  missing: 'red',
};
const STATE_ORDER = Object.keys(STATE_COLORS);

export interface ChecklistInput<Document extends ChecklistDocument> {
  documents: readonly Document[];
  /** Switches of other tenders are ignored. */
  switches: readonly ChecklistSwitch[];
  today: CalendarDate;
  /** Omit for the company's own checklist. */
  tender?: { controlNumber: string; proposalCloseAt: Instant | null };
}

export interface ChecklistRow<Document extends ChecklistDocument> {
  item: ChecklistItem;
  isRequired: boolean;
  /** The state of the best document. */
  state: ChecklistState;
  /** Grey when the item is not required. */
  color: ChecklistColor;
  /** Every document of the item's type, best first. */
  documents: Document[];
  /** Those of `documents` that are in `state`. */
  bestDocuments: Document[];
}

export interface Checklist<Document extends ChecklistDocument> {
  rows: ChecklistRow<Document>[];
  requiredCount: number;
  greenCount: number;
  amberCount: number;
  redCount: number;
}

function getDocumentState(
  document: ChecklistDocument,
  today: CalendarDate,
  closingDate: CalendarDate,
): ChecklistState {
  if (!isValidOn(document, today)) return 'expired';
  if (document.restriction) return document.restriction;
  return isValidOn(document, closingDate) ? 'valid' : 'expires_before_closing';
}

function isItemRequired(
  item: ChecklistItem,
  { switches, tender }: ChecklistInput<ChecklistDocument>,
): boolean {
  const itemSwitches = switches.filter(({ itemId }) => itemId === item.id);
  const itemSwitch =
    itemSwitches.find(
      ({ controlNumber }) => controlNumber === tender?.controlNumber,
    ) ?? itemSwitches.find(({ controlNumber }) => controlNumber === null);
  return itemSwitch?.isRequired ?? item.isRequiredByDefault ?? false;
}

function evaluateItem<Document extends ChecklistDocument>(
  item: ChecklistItem,
  input: ChecklistInput<Document>,
  closingDate: CalendarDate,
): ChecklistRow<Document> {
  const candidates = input.documents
    .filter(
      ({ type }) => type === item.requiredDocType || type === item.meiDocType,
    )
    .map((document) => {
      const state = getDocumentState(document, input.today, closingDate);
      return { document, state, rank: STATE_ORDER.indexOf(state) };
    })
    .sort(
      (left, right) =>
        left.rank - right.rank ||
        compareByExpiry(right.document, left.document),
    );

  const state = candidates[0]?.state ?? 'missing';
  const isRequired = isItemRequired(item, input);
  const color = isRequired ? STATE_COLORS[state] : 'grey';
  const documents = candidates.map(({ document }) => document);
  const bestDocuments = candidates
    .filter((candidate) => candidate.state === state)
    .map(({ document }) => document);
  return { item, isRequired, state, color, documents, bestDocuments };
}

export function evaluateChecklist<Document extends ChecklistDocument>(
  input: ChecklistInput<Document>,
): Checklist<Document> {
  const closeAt = input.tender?.proposalCloseAt;
  const closingDate = closeAt ? toBrasiliaDate(closeAt) : input.today;
  const rows = CHECKLIST_ITEMS.map((item) =>
    evaluateItem(item, input, closingDate),
  );
  const countRows = (color: ChecklistColor): number =>
    rows.filter((row) => row.color === color).length;
  return {
    rows,
    requiredCount: rows.length - countRows('grey'),
    greenCount: countRows('green'),
    amberCount: countRows('amber'),
    redCount: countRows('red'),
  };
}
