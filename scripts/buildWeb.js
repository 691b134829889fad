import { afterInstall, freshWebApp } from './lib/task.js';

await afterInstall(() => freshWebApp(process.argv[2]));
