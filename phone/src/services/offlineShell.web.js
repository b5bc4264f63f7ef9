// The app works without its worker, which a browser can refuse, and only cannot reopen offline.
if (!__DEV__)
  window.addEventListener('load', () =>
    navigator.serviceWorker?.register('/offline.js').catch(() => {}),
  );
