import path from 'node:path';

/**
 * npm passes a stop signal only to the shell between it and the script. That shell then dies,
 * and the script would go on unseen, holding the port and the data folder.
 */
export function stopWithNpm() {
  const script = path.relative(process.cwd(), process.argv[1]);
  if (!process.env.npm_lifecycle_script?.includes(script)) return;
  const shell = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === shell) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 200).unref();
}
