export { loadCorpusTenders, loadOpenCorpusTenders } from './load-tenders';
export { readCorpusFile } from './read-file';
