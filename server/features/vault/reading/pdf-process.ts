// The entry point of a child process: a PDF file on stdin, its text on stdout.
import { createReadStream } from 'node:fs';
import { arrayBuffer } from 'node:stream/consumers';
import { Worker } from 'node:worker_threads';
import { extractPdfText } from './extract-text';

const MAX_RESIDENT_BYTES = 384 * 1024 * 1024;

// V8's heap limit does not cover buffers, which a compression bomb fills while
// it blocks this thread, so another thread watches the memory.
const MEMORY_WATCHDOG = `setInterval(() => {
  if (process.memoryUsage.rss() > ${MAX_RESIDENT_BYTES}) process.kill(process.pid, 'SIGKILL');
}, 20)`;
new Worker(MEMORY_WATCHDOG, { eval: true, execArgv: [] }).unref();

const content = await arrayBuffer(createReadStream('', { fd: 0, start: 0 }));
const text = await extractPdfText(new Uint8Array(content)).catch(() => '');
process.stdout.write(text, () => process.exit());
