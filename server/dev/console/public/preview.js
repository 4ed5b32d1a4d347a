const RETRY_INTERVAL_MS = 1000;

/** Loads the app with the console's query string, once Expo accepts connections. */
export async function loadPreview(previewUrl) {
  try {
    await fetch(previewUrl, { mode: 'no-cors' });
  } catch {
    setTimeout(loadPreview, RETRY_INTERVAL_MS, previewUrl);
    return;
  }
  const iframe = document.getElementById('preview');
  iframe.onload = () => iframe.parentElement.removeAttribute('aria-busy');
  iframe.src = `${previewUrl}/${location.search}`;
}
