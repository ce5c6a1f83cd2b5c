import { failureLine } from './failureLine';
import { program } from './program';

program.parseAsync().catch((error: unknown) => program.error(`error: ${failureLine(error)}`));
