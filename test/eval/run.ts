import { runGroups } from '../bench/run-groups';

await runGroups({});
