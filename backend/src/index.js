import { serve } from './cli/serve.js';
import { stopWithNpm } from './cli/stopWithNpm.js';
import { exitWithFault } from './config/operatorError.js';

stopWithNpm();
await serve(process.env).catch(exitWithFault);
