const POLL_INTERVAL_MS = 1000;

const getElement = (id) => document.getElementById(id);
const fetchJson = async (path) => (await fetch(path)).json();

let renderedMessagesJson = '';

function selectMessage(message, row) {
  document.querySelector('[aria-current]')?.removeAttribute('aria-current');
  row.setAttribute('aria-current', 'true');
  getElement('subject').textContent = message.subject;
  getElement('addresses').textContent = [
    `From ${message.from}`,
    `To ${message.recipient}`,
    ...(message.replyTo ? [`Reply to ${message.replyTo}`] : []),
  ].join(' · ');
  // The API's public pages refuse to load in a frame, so links open in a new tab.
  getElement('html-body').srcdoc = `${message.html}<base target="_blank">`;
  getElement('text-body').textContent = message.text;
}

function createMessageRow(message) {
  const row = getElement('message-row').content.firstElementChild.cloneNode(true);
  const time = new Date(message.receivedAt).toLocaleTimeString();
  row.querySelector('strong').textContent = message.subject;
  row.querySelector('span').textContent = `${message.recipient} · ${time}`;
  row.addEventListener('click', () => selectMessage(message, row));
  return row;
}

function renderMessages(messages) {
  const messagesJson = JSON.stringify(messages);
  if (messagesJson === renderedMessagesJson) return;
  renderedMessagesJson = messagesJson;

  const rows = messages.map(createMessageRow).reverse();
  getElement('message-list').replaceChildren(...rows);
  getElement('empty-state').hidden = rows.length > 0;
  getElement('message').hidden = rows.length === 0;
  rows[0]?.click();
}

function renderFailureSwitch({ mode, counts }) {
  document.querySelector(`[name=mode][value=${mode}]`).checked = true;
  getElement('status').textContent = Object.entries(counts)
    .map(([recipient, count]) => `Refused ${recipient} ${count}×`)
    .join(' · ');
}

async function refreshPage() {
  try {
    renderMessages(await fetchJson('messages'));
    renderFailureSwitch(await fetchJson('failure'));
  } catch {
    getElement('status').textContent = 'The inbox is not running. Start it with npm run dev.';
  }
}

getElement('failure-switch').addEventListener('change', async ({ target }) => {
  await fetch('failure', {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ mode: target.value }),
  });
  await refreshPage();
});

getElement('delete-all').addEventListener('click', async () => {
  await fetch('messages', { method: 'DELETE' });
  await refreshPage();
});

setInterval(refreshPage, POLL_INTERVAL_MS);
await refreshPage();
