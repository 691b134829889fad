import { serve } from './cli/serve.js';
import { exitWithFault } from './config/operatorError.js';

await serve(process.env).catch(exitWithFault);
