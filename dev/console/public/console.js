const REFRESH_INTERVAL_MS = 1500;

/** Replaces only the lists that changed, so that selected text stays selected. */
async function refreshLists() {
  const response = await fetch('/').catch(() => null);
  if (!response?.ok) return;
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  for (const list of page.querySelectorAll('[data-live]')) {
    const shownList = document.getElementById(list.id);
    if (!shownList.isEqualNode(list)) shownList.replaceWith(list);
  }
}

setInterval(refreshLists, REFRESH_INTERVAL_MS);
