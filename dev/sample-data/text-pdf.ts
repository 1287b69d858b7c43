import { PDFDocument, StandardFonts } from 'pdf-lib';

export interface TextPdfLayout {
  /** The line length, in characters. */
  lineLength?: number;
  /** Draws each word on its own, from the last to the first, as form generators do. */
  isDrawnBackwards?: boolean;
}

const FONT_SIZE = 9;
const LINE_HEIGHT = 14;
const MARGIN = 40;
const COLUMN_WIDTH = 135;

function wrapLine(line: string, lineLength: number): string[] {
  if (line.includes('\t')) return [line];
  return (
    line.match(new RegExp(`\\S.{0,${lineLength - 1}}(?= |$)|\\S+`, 'g')) ?? ['']
  );
}

/** A one-page PDF with a text layer. A tab starts the next table column. */
export async function buildTextPdf(
  text: string,
  { lineLength = 85, isDrawnBackwards = false }: TextPdfLayout = {},
): Promise<Uint8Array<ArrayBuffer>> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const page = pdf.addPage();
  // pdf-lib measures a string with kerning, but draws it without.
  const measureText = (value: string): number =>
    [...value].reduce(
      (width, character) =>
        width + font.widthOfTextAtSize(character, FONT_SIZE),
      0,
    );

  const lines = text.split('\n').flatMap((line) => wrapLine(line, lineLength));
  const fragments = lines.flatMap((line, lineIndex) =>
    line.split('\t').flatMap((cell, columnIndex) =>
      [...cell.matchAll(isDrawnBackwards ? /\S+/g : /.+/g)].map((match) => ({
        value: match[0],
        x:
          MARGIN +
          columnIndex * COLUMN_WIDTH +
          measureText(cell.slice(0, match.index)),
        y: page.getHeight() - MARGIN - lineIndex * LINE_HEIGHT,
      })),
    ),
  );
  if (isDrawnBackwards) fragments.reverse();
  page.setFont(font);
  for (const { value, x, y } of fragments)
    page.drawText(value, { x, y, size: FONT_SIZE });
  return new Uint8Array(await pdf.save());
}
