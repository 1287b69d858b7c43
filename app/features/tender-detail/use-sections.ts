import { formatNumber } from '@tender-finder/domain/numbers';
import type { TenderDetail, TenderItem } from '@tender-finder/domain/tenders';
import { useMemo, useState } from 'react';
import type { Option } from '../../ui';

type Section = 'ownItems' | 'items' | 'attachments';

interface Sections {
  options: Option<Section>[];
  section: Section;
  setSection: (section: Section) => void;
  sectionItems: TenderItem[];
}

function buildOption(
  value: Section,
  name: string,
  rows: unknown[],
): Option<Section> {
  return { value, label: `${name} (${formatNumber(rows.length)})` };
}

/** The company's own items are shown first, unless the search matched another one. */
export function useSections(
  { items, attachments }: TenderDetail,
  matchesByNumber: ReadonlyMap<number, unknown>,
  firstItemNumber: string | undefined,
): Sections {
  const [chosenSection, setSection] = useState<Section>();
  const ownItems = useMemo(
    () => items.filter(({ number }) => matchesByNumber.has(number)),
    [items, matchesByNumber],
  );
  const hasOwnSection = ownItems.length > 0 && ownItems.length < items.length;
  const options = [
    ...(hasOwnSection ? [buildOption('ownItems', 'Seus itens', ownItems)] : []),
    buildOption('items', hasOwnSection ? 'Todos' : 'Itens', items),
    buildOption('attachments', 'Anexos', attachments),
  ];
  const isOtherItemMatched =
    firstItemNumber !== undefined &&
    !matchesByNumber.has(Number(firstItemNumber));
  const defaultSection =
    hasOwnSection && !isOtherItemMatched ? 'ownItems' : 'items';
  const section =
    options.find(({ value }) => value === chosenSection)?.value ??
    defaultSection;
  return {
    options,
    section,
    setSection,
    sectionItems: section === 'ownItems' ? ownItems : items,
  };
}
