import { runSuites } from '../bench/runner';
import { stressBadInput } from './badInput';
import { stressComparisons } from './comparisons';
import { stressRides } from './rides';

const stack = { functions: 'single' } as const;

runSuites({
  comparisons: { stack, run: stressComparisons },
  rides: { stack, run: stressRides },
  badInput: { stack, run: stressBadInput },
});
