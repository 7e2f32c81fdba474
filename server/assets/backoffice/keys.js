// Keyboard shortcuts and "select all". Every page works without them.
let previousKey = '';

function moveRow(step) {
  const rows = [...document.querySelectorAll('tbody tr')].filter((row) =>
    row.querySelector('a, input, button'),
  );
  const next = rows[rows.indexOf(document.activeElement.closest('tr')) + step];
  next?.querySelector('a, input:not([type=hidden]), button').focus();
}

function actionFor(key) {
  if (previousKey === 'g') return () => document.querySelector(`[data-key="${key}"]`)?.click();
  const row = document.activeElement.closest('tr');
  return {
    '/': () => document.querySelector('[type=search]')?.focus(),
    j: () => moveRow(1),
    k: () => moveRow(-1),
    x: () => row?.querySelector('[type=checkbox]')?.click(),
    o: () => row?.querySelector('a')?.click(),
    b: () => document.querySelector('#bulk select')?.focus(),
  }[key];
}

addEventListener('keydown', (event) => {
  const { key, target } = event;
  if (key === 'Enter' && (event.ctrlKey || event.metaKey)) return target.form?.requestSubmit();
  if (key === 'Escape') return target.blur();
  const isTyping = target.matches('input:not([type=checkbox]), select, textarea');
  if (isTyping || event.ctrlKey || event.metaKey || event.altKey || !/^[a-z/]$/.test(key)) return;
  const action = actionFor(key);
  previousKey = key;
  if (!action) return;
  event.preventDefault();
  action();
});

addEventListener('change', ({ target }) => {
  if (target.name !== 'page') return;
  for (const box of target.closest('table').querySelectorAll('td [type=checkbox]')) {
    box.checked = target.checked;
  }
});
