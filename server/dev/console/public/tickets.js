import { requestJson } from './api.js';
import { renderList, renderTemplate } from './dom.js';

function renderTicket({ token, id, serviceName, status, statusNotes, fields, photoUrl }) {
  const number = id ? `#${id}` : 'No number yet';
  const element = renderTemplate('ticket-template', { serviceName, status, number, statusNotes });
  element.querySelector('.status').classList.add(status);

  const photoLink = element.querySelector('.photo');
  if (photoUrl) {
    photoLink.href = photoUrl;
    photoLink.querySelector('img').src = photoUrl;
  } else {
    photoLink.textContent = 'No photo';
  }

  const rows = Object.entries(fields).map(([name, value]) =>
    renderTemplate('field-template', { name, value }),
  );
  element.querySelector('dl').append(...rows);
  element.querySelector('details').hidden = rows.length === 0;

  const closeForm = element.querySelector('form');
  closeForm.addEventListener('submit', async (event) => {
    event.preventDefault();
    await requestJson('POST', `tickets/${token}/close`, {
      reason: closeForm.elements.reason.value,
    });
    await refreshTickets();
  });
  if (status === 'closed') closeForm.remove();
  return element;
}

export async function refreshTickets() {
  const { items } = await requestJson('GET', 'tickets');
  renderList(document.getElementById('tickets'), items, renderTicket);
}
