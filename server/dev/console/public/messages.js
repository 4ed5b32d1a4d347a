import { requestJson } from './api.js';
import { renderList, renderTemplate } from './dom.js';

const MAX_MESSAGE_COUNT = 2;

function renderMessage({ code, to, html, receivedAt }) {
  const time = new Date(receivedAt).toLocaleTimeString();
  const element = renderTemplate('message-template', { code, to, time });
  element.querySelector('iframe').srcdoc = html;

  const copyButton = element.querySelector('button');
  copyButton.addEventListener('click', async () => {
    await navigator.clipboard.writeText(code);
    copyButton.textContent = 'Copied';
  });
  return element;
}

export async function refreshMessages() {
  const { items } = await requestJson('GET', 'messages');
  renderList(document.getElementById('messages'), items.slice(0, MAX_MESSAGE_COUNT), renderMessage);
}
