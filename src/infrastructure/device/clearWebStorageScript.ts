/**
 * Deletes the localStorage and IndexedDB data that an earlier WebView left for the page's origin.
 *
 * Android's `incognito` deletes only cookies, so a missing marker cookie identifies the origin's
 * first load in this WebView. The page reloads if it had data, which it may already have read.
 * `domStorageEnabled={false}` is no substitute: it breaks login pages that use localStorage.
 */
export const CLEAR_WEB_STORAGE_SCRIPT = `
  (async () => {
    const markerCookie = 'kitna_storage_cleared=1';
    if (document.cookie.includes(markerCookie)) return;
    document.cookie = markerCookie + '; path=/';

    const itemCount = localStorage.length;
    localStorage.clear();
    const databases = await indexedDB.databases();
    for (const { name } of databases) indexedDB.deleteDatabase(name);
    if (itemCount > 0 || databases.length > 0) location.reload();
  })();
`;
