import { requestJson } from './api.js';
import { loadPreview } from './preview.js';

const deviceForm = document.getElementById('device');
const faultForm = document.getElementById('faults');

/** The console's query string holds the device conditions, so they survive a reload. */
export function bindDeviceSwitches(previewUrl) {
  const parameters = new URLSearchParams(location.search);

  for (const select of deviceForm.elements) select.value = parameters.get(select.name) ?? '';
  deviceForm.addEventListener('change', ({ target }) => {
    if (target.value) parameters.set(target.name, target.value);
    else parameters.delete(target.name);
    history.replaceState(null, '', `?${parameters}`);
    void loadPreview(previewUrl);
  });
}

export function bindFaultSwitches(faultLabels) {
  for (const select of faultForm.elements) {
    for (const [name, label] of Object.entries(faultLabels[select.name])) {
      select.add(new Option(label, name));
    }
  }
  faultForm.addEventListener('change', async ({ target }) => {
    await requestJson('PUT', 'faults', { [target.name]: target.value || null });
  });
}

export async function refreshFaults() {
  const faults = await requestJson('GET', 'faults');
  for (const select of faultForm.elements) {
    const fault = faults[select.name] ?? '';
    // Assigning an unchanged value would reset the highlighted option of an open list.
    if (select.value !== fault) select.value = fault;
  }
}
