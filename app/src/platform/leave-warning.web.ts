/** Has the browser ask before a reload or a closed tab. Returns a function that stops it. */
export function warnBeforeLeaving() {
  const warn = (event: Event) => event.preventDefault();
  addEventListener('beforeunload', warn);
  return () => removeEventListener('beforeunload', warn);
}
