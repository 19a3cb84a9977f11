// Conveniences only: every page works without this script.

const BYTES_PER_MEGABYTE = 1024 * 1024;
const TIME_FORMAT = new Intl.DateTimeFormat('en-US', { dateStyle: 'medium', timeStyle: 'short' });

function showLocalTime(element) {
  element.textContent = TIME_FORMAT.format(new Date(element.dateTime));
}

/** A second click would record a shipment twice, or start a second import. */
function preventDoubleSubmission(event) {
  if (event.target.querySelector('[aria-busy]')) {
    event.preventDefault();
  } else {
    event.submitter?.setAttribute('aria-busy', 'true');
  }
}

/** The server refuses an oversized request before it reads the form, so it cannot show it again. */
function validateFileSizes({ target: input }) {
  const { maximumMegabytes } = input.dataset;
  const isTooLarge = [...input.files].some(
    file => file.size > maximumMegabytes * BYTES_PER_MEGABYTE,
  );
  input.setCustomValidity(isTooLarge ? `Choose a file of at most ${maximumMegabytes} MB.` : '');
  input.reportValidity();
}

function addRow({ currentTarget: button }) {
  const body = document.getElementById(button.dataset.addRow);
  const index = body.rows.length;
  const row = body.lastElementChild.cloneNode(true);
  row.querySelectorAll('.field-error').forEach(error => error.remove());
  for (const input of row.querySelectorAll('input')) {
    input.name = input.name.replace(/\d+/, index);
    input.id = input.name;
    input.value = '';
    input.removeAttribute('aria-invalid');
    input.removeAttribute('aria-describedby');
  }
  for (const label of row.querySelectorAll('label')) {
    label.htmlFor = label.htmlFor.replace(/\d+/, index);
    label.textContent = label.textContent.replace(/\d+$/, index + 1);
  }
  body.append(row);
  row.querySelector('.field input').focus();
}

async function copyText({ currentTarget: button }) {
  const element = document.getElementById(button.dataset.copy);
  // Without HTTPS there is no clipboard API, and the selection is copied by hand.
  document.getSelection().selectAllChildren(element);
  if (navigator.clipboard) {
    await navigator.clipboard.writeText(element.textContent);
    button.textContent = 'Copied';
  }
}

function addListeners(selector, eventName, listener) {
  document
    .querySelectorAll(selector)
    .forEach(element => element.addEventListener(eventName, listener));
}

document.querySelectorAll('time').forEach(showLocalTime);
document
  .querySelector('.sidebar [aria-current]')
  ?.scrollIntoView({ block: 'nearest', inline: 'center' });
document.querySelector('[aria-invalid]')?.focus();
addListeners('form[method=post]:not([data-download])', 'submit', preventDoubleSubmission);
addListeners('[data-maximum-megabytes]', 'change', validateFileSizes);
addListeners('[data-add-row]', 'click', addRow);
addListeners('[data-copy]', 'click', copyText);
// The back button restores a page as it was left, with its button still busy.
window.addEventListener('pageshow', () => {
  document.querySelectorAll('[aria-busy]').forEach(button => button.removeAttribute('aria-busy'));
});
