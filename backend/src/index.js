import { serve } from './cli/serve.js';
import { stopWithNpm } from './cli/stopWithNpm.js';
import { exitWithError } from './config/operatorError.js';

stopWithNpm();
await serve(process.env).catch(exitWithError);
