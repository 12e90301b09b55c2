// The part of the service worker that keeps the API's calls away from it, where a browser can.
// They would wait for it to wake, and a worker that is kept busy does not give way to an update.
self.addEventListener('install', (event) => {
  event.addRoutes?.({ condition: { urlPattern: { pathname: '/api/*' } }, source: 'network' });
});
