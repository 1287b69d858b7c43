import { runGroups } from '../bench/run-groups';
import { evaluatePrices } from './prices';
import { evaluateSearch } from './search';

await runGroups({
  search: evaluateSearch,
  prices: evaluatePrices,
});
