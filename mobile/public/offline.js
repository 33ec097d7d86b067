// Starts the service worker, then fetches the large files through it so that they are there offline.
// Browsers allow a service worker only on HTTPS and localhost.
const PAUSE_FOR_FIRST_SYNC_MS = 20_000;

async function fetchLargeFiles() {
  const paths = await (await fetch("/app/large-files.json")).json();
  for (const path of paths) {
    if (!(await caches.match(`/app/${path}`))) await (await fetch(`/app/${path}`, { priority: "low" })).blob();
  }
}

if ("serviceWorker" in navigator) {
  await navigator.serviceWorker.register("/app/sw.js");
  await navigator.serviceWorker.ready;
  const fetchNowOrWhenOnline = () =>
    fetchLargeFiles().catch(() => addEventListener("online", fetchNowOrWhenOnline, { once: true }));
  setTimeout(fetchNowOrWhenOnline, PAUSE_FOR_FIRST_SYNC_MS);
}
