// The part of the service worker that shows pushes, and opens what they are about.

self.addEventListener('push', (event) => {
  const { title, body, data } = event.data.json();
  event.waitUntil(self.registration.showNotification(title, { body, data, icon: '/icon-192.png' }));
});

async function open(subject) {
  const [page] = await self.clients.matchAll({ type: 'window' });
  if (!page)
    return self.clients.openWindow(`/open/${subject.kind}/${encodeURIComponent(subject.id)}`);
  // A message, because loading the page afresh would interrupt whatever it is doing.
  page.postMessage({ open: subject });
  return page.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(open(event.notification.data));
});
