import { requestJson } from './api.js';
import { refreshMessages } from './messages.js';
import { loadPreview } from './preview.js';
import { bindDeviceSwitches, bindFaultSwitches, refreshFaults } from './switches.js';
import { refreshTickets } from './tickets.js';

const POLL_INTERVAL_MS = 1000;

async function pollServer() {
  const errorBanner = document.getElementById('error');
  try {
    await Promise.all([refreshMessages(), refreshTickets(), refreshFaults()]);
    errorBanner.hidden = true;
  } catch (error) {
    errorBanner.textContent = `Can’t read the dev server (${error.message}). Is “npm run dev” still running?`;
    errorBanner.hidden = false;
  }
  setTimeout(pollServer, POLL_INTERVAL_MS);
}

const { previewUrl, faultLabels } = await requestJson('GET', 'settings');
bindDeviceSwitches(previewUrl);
bindFaultSwitches(faultLabels);
await Promise.all([loadPreview(previewUrl), pollServer()]);
