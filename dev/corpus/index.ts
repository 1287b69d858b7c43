export { loadCorpusTenders, loadOpenCorpusTenders } from './load-tenders';
export { readCorpusFile } from './read-file';
export { loadCorpusPrices } from './load-prices';
