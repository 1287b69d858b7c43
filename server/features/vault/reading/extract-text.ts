import { getDocumentProxy } from 'unpdf';

// Certificates have one to three pages.
const MAX_PAGE_COUNT = 5;
const MAX_TEXT_LENGTH = 20_000;

// As fractions of the font size.
const SAME_LINE_TOLERANCE = 0.5;
const MIN_WORD_GAP = 0.15;

type PdfPage = Awaited<
  ReturnType<Awaited<ReturnType<typeof getDocumentProxy>>['getPage']>
>;

interface Fragment {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
}

async function listFragments(page: PdfPage): Promise<Fragment[]> {
  // The viewport applies the page's rotation.
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  return items.flatMap((item) => {
    if (!('str' in item) || item.str.trim() === '') return [];
    const [x, y] = item.transform.slice(4) as [number, number];
    const [left, baseline] = viewport.convertToViewportPoint(x, y) as [
      number,
      number,
    ];
    return {
      text: item.str,
      left,
      right: left + item.width,
      baseline,
      fontSize: item.height,
    };
  });
}

/** Forms often draw all labels before all values, so position decides the order. */
function groupIntoLines(fragments: Fragment[]): Fragment[][] {
  const lines: Fragment[][] = [];
  let lineBaseline = -Infinity;
  for (const fragment of fragments.toSorted(
    (a, b) => a.baseline - b.baseline,
  )) {
    if (
      fragment.baseline - lineBaseline >
      fragment.fontSize * SAME_LINE_TOLERANCE
    ) {
      lines.push([]);
      lineBaseline = fragment.baseline;
    }
    lines.at(-1)?.push(fragment);
  }
  return lines;
}

function joinFragments(line: Fragment[]): string {
  let text = '';
  let previous: Fragment | undefined;
  for (const fragment of line.toSorted((a, b) => a.left - b.left)) {
    // Some generators imitate bold by drawing the same text twice.
    if (previous?.text === fragment.text && fragment.left - previous.left < 1)
      continue;
    const isAdjacent =
      !previous ||
      Math.abs(fragment.left - previous.right) <
        fragment.fontSize * MIN_WORD_GAP;
    text += isAdjacent ? fragment.text : ` ${fragment.text}`;
    previous = fragment;
  }
  return text;
}

/** The text of the first pages, in reading order. Rejects a locked or corrupt PDF. */
export async function extractPdfText(content: Uint8Array): Promise<string> {
  const pdf = await getDocumentProxy(content, { verbosity: 0 });
  const pageTexts: string[] = [];
  const pageCount = Math.min(pdf.numPages, MAX_PAGE_COUNT);
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const fragments = await listFragments(await pdf.getPage(pageNumber));
    pageTexts.push(groupIntoLines(fragments).map(joinFragments).join('\n'));
  }
  return pageTexts.join('\n').slice(0, MAX_TEXT_LENGTH);
}
