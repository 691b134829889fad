/** Has the browser ask before the page is reloaded or closed, until the function given is called. */
export function warnBeforeReload() {
  const warn = (event) => event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}
