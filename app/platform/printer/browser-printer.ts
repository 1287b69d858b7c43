import type { Printer } from './printer';

const FRAME_ID = 'print-frame';

/** On the web, expo-print ignores `html` and prints the app's own page. */
export const browserPrinter: Printer = {
  async print({ html }) {
    // Some browsers return from `print` before the dialog has read the frame, so it stays until the next call.
    document.getElementById(FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    frame.id = FRAME_ID;
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    // With `display: none`, the frame would have no layout to print.
    frame.style.cssText =
      'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    frame.srcdoc = html;
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
};
