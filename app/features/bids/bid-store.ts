import {
  type Bid,
  bidItemEntity,
  type BidLine,
  type BidSheet,
  bidSheetEntity,
  buildEmptySheet,
  type LineInput,
  type LineOverrides,
  listLineInputs,
  NO_OVERRIDES,
  priceLine,
  sumLineTotals,
} from '@tender-finder/domain/bids';
import { pricingRatesEntity } from '@tender-finder/domain/calculator';
import { cardEntity, findCardByTender } from '@tender-finder/domain/funnel';
import type { Row } from '@tender-finder/domain/sync';
import type { TenderDetail, TenderItem } from '@tender-finder/domain/tenders';
import {
  action,
  compareShallow,
  computed,
  makeObservable,
  observableRef,
} from 'mobx';
import type { Replica, SideEffect } from '../sync';

export interface LineEdit {
  itemNumber: number;
  overrides: Partial<LineOverrides>;
}

function applyLineEdit(bid: Bid, { itemNumber, overrides }: LineEdit): Bid {
  const edited = bid.editedItems.find((item) => item.itemNumber === itemNumber);
  return {
    ...bid,
    editedItems: [
      ...bid.editedItems.filter((item) => item.itemNumber !== itemNumber),
      { ...NO_OVERRIDES, ...edited, ...overrides, itemNumber },
    ],
  };
}

/** One tracked tender's bid sheet. The replica holds everything but the draft. */
export class BidStore {
  /** What is being typed. `lines` shows it before it is saved. */
  draft: LineEdit | undefined = undefined;
  private readonly lineCache = new Map<
    number,
    { input: LineInput; line: BidLine }
  >();

  constructor(
    private readonly replica: Replica,
    readonly tender: TenderDetail,
  ) {
    makeObservable<this, 'sheetRow' | 'itemRows' | 'linesByNumber'>(this, {
      draft: observableRef,
      cardId: computed,
      sheetRow: computed,
      itemRows: computed,
      sheet: computed,
      bid: computed,
      lines: computed,
      linesByNumber: computed,
      items: computed({ equals: compareShallow }),
      setDraft: action,
      updateLine: action,
      updateSheet: action,
    });
  }

  /** Undefined when the tender is not tracked. */
  get cardId(): string | undefined {
    return findCardByTender(
      this.replica.listRows(cardEntity),
      this.tender.controlNumber,
    )?.id;
  }

  /** Until its first write, a sheet is empty and has the calculator's percentages. */
  get sheet(): BidSheet {
    return (
      this.sheetRow ??
      buildEmptySheet(
        this.tender.controlNumber,
        this.replica.getSingleton(pricingRatesEntity),
      )
    );
  }

  /** The edits of an item that is no longer chosen stay in the replica, for its return. */
  get bid(): Bid {
    const chosenNumbers = new Set(
      this.sheet.chosenItems.map(({ number }) => number),
    );
    return {
      sheet: this.sheet,
      editedItems: this.itemRows.filter(({ itemNumber }) =>
        chosenNumbers.has(itemNumber),
      ),
    };
  }

  get lines(): BidLine[] {
    return this.priceLines(
      this.draft ? applyLineEdit(this.bid, this.draft) : this.bid,
    );
  }

  /** The chosen items. Typing on a line does not change this array. */
  get items(): TenderItem[] {
    return this.lines.map(({ item }) => item);
  }

  /** An observer that calls this reacts to that line alone. */
  findLine(itemNumber: number): BidLine | undefined {
    return computed(() => this.linesByNumber.get(itemNumber)).get();
  }

  setDraft(draft: LineEdit | undefined): void {
    this.draft = draft;
  }

  saveDraft(): void {
    if (this.draft) this.updateLine(this.draft);
  }

  // Both writes create an empty row and then update it, because a merged create loses its fields.

  updateLine(edit: LineEdit): void {
    const { itemNumber, overrides } = edit;
    const { controlNumber } = this.tender;
    this.draft = undefined;
    const rowId =
      this.itemRows.find((row) => row.itemNumber === itemNumber)?.id ??
      this.replica.createRow(bidItemEntity, {
        ...NO_OVERRIDES,
        controlNumber,
        itemNumber,
      });
    this.replica.updateRow(bidItemEntity, rowId, overrides, {
      sideEffects: this.predictCardUpdate(applyLineEdit(this.bid, edit)),
    });
  }

  updateSheet(fields: Partial<BidSheet>): void {
    const { bid } = this;
    const rowId =
      this.sheetRow?.id ?? this.replica.createRow(bidSheetEntity, bid.sheet);
    this.replica.updateRow(bidSheetEntity, rowId, fields, {
      sideEffects: this.predictCardUpdate({
        ...bid,
        sheet: { ...bid.sheet, ...fields },
      }),
    });
  }

  private get sheetRow(): Row<typeof bidSheetEntity> | undefined {
    return this.replica
      .listRows(bidSheetEntity)
      .find((row) => row.controlNumber === this.tender.controlNumber);
  }

  private get itemRows(): Row<typeof bidItemEntity>[] {
    return this.replica
      .listRows(bidItemEntity)
      .filter((row) => row.controlNumber === this.tender.controlNumber);
  }

  private get linesByNumber(): Map<number, BidLine> {
    return new Map(this.lines.map((line) => [line.item.number, line]));
  }

  /** A line whose input is unchanged keeps its identity, so its row is not drawn again. */
  private priceLines(bid: Bid): BidLine[] {
    return listLineInputs(bid, this.tender.items).map((input) => {
      const cached = this.lineCache.get(input.item.number);
      if (cached && compareShallow(cached.input, input)) return cached.line;
      const line = priceLine(input);
      this.lineCache.set(input.item.number, { input, line });
      return line;
    });
  }

  /** The server copies a changed total to the card. */
  private predictCardUpdate(nextBid: Bid): SideEffect[] {
    const savedTotal = sumLineTotals(this.priceLines(this.bid));
    const bidValue = sumLineTotals(this.priceLines(nextBid));
    if (!this.cardId || bidValue === savedTotal) return [];
    return [
      {
        op: 'update',
        entity: cardEntity.name,
        rowId: this.cardId,
        fields: { bidValue },
      },
    ];
  }
}
