import { runGroups } from '../bench/run-groups';
import { evaluateSearch } from './search';

await runGroups({
  search: evaluateSearch,
});
