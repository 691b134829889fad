/**
 * Declares a route: "METHOD /path", the guard that admits callers, and the controller. `input` may
 * hold schemas for `params` and for `query` or `body`, and a `reader` for a body that isn't JSON.
 */
export function route(line, guard, controller, input = {}) {
  const [method, path] = line.split(' ');
  return { method, path, guard, controller, ...input };
}
