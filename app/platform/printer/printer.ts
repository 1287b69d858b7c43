import type { PrintableDocument } from '@tender-finder/domain/printing';

/** Works offline. Cancelling the system's dialog is not an error. */
export interface Printer {
  print: (printable: PrintableDocument) => Promise<void>;
  /** Omitted in browsers, whose print dialog saves the PDF. */
  sharePdf?: (printable: PrintableDocument) => Promise<void>;
}
