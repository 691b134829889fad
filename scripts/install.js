import { afterInstall } from './lib/task.js';

await afterInstall();
