/** Makes the address Home's, without telling the navigator. */
export const clearAddress = () => window.history.replaceState(null, '', '/');

/**
 * Until `release`, the browser asks before it unloads the page. `restoreAddress` undoes a Back that the app
 * refused: React Navigation does that only for the history it has made since the page loaded.
 */
export function holdPage() {
  const { history, location } = window;
  const held = { state: history.state, href: location.href };
  const askFirst = (event) => event.preventDefault();
  window.addEventListener('beforeunload', askFirst);
  return {
    restoreAddress() {
      if (location.href !== held.href) history.pushState(held.state, '', held.href);
    },
    release: () => window.removeEventListener('beforeunload', askFirst),
  };
}
