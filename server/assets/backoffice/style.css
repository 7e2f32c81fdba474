:root {
  color-scheme: light dark;
  --canvas: #f6f7f9;
  --surface: #fff;
  --selected: #eaf0fe;
  --divider: #e2e5ea;
  --outline: #7a8494;
  --text: #151a23;
  --muted: #566070;
  --accent: #2453d6;
  --on-accent: #fff;
  --positive: #0f7040;
  --negative: #be2630;
  --warning: #8a5600;
}
@media (prefers-color-scheme: dark) {
  :root {
    --canvas: #0e1116;
    --surface: #171b22;
    --selected: #1d2842;
    --divider: #2a303b;
    --outline: #737e90;
    --text: #edf0f5;
    --muted: #a2acbb;
    --accent: #8aabff;
    --on-accent: #0e1116;
    --positive: #55cf92;
    --negative: #ff8f8f;
    --warning: #edb95a;
  }
}

* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--canvas);
  color: var(--text);
  font:
    0.875rem/1.43 system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
}
h1,
h2,
p,
dl,
dd {
  margin: 0;
}
h1 {
  font-size: 1.5rem;
  font-weight: 600;
}
h2 {
  font-size: 1.125rem;
  font-weight: 600;
}
a {
  color: var(--accent);
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
kbd {
  padding: 0 4px;
  border: 1px solid var(--divider);
  border-radius: 4px;
  font: inherit;
  font-size: 0.75rem;
  color: var(--muted);
}
.muted {
  color: var(--muted);
}
.accent {
  color: var(--accent);
}
.positive {
  color: var(--positive);
}
.negative {
  color: var(--negative);
}
.warning {
  color: var(--warning);
}
.prose {
  white-space: pre-wrap;
}
.unseen:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 16px;
  padding: 4px 16px;
  background: var(--surface);
  border-bottom: 1px solid var(--divider);
}
header strong {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  font-size: 1rem;
}
header form {
  margin-left: auto;
}
header nav {
  display: flex;
  flex-wrap: wrap;
}
header nav a {
  display: flex;
  align-items: center;
  min-height: 48px;
  padding: 0 12px;
  border-radius: 8px;
  color: var(--muted);
  font-weight: 600;
  text-decoration: none;
}
header nav a:hover,
header nav a[aria-current] {
  background: var(--selected);
  color: var(--accent);
}
main,
footer,
.stack,
.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  align-content: start;
}
main,
footer {
  max-width: 1248px;
  margin: 0 auto;
  padding: 16px;
}
main.narrow {
  max-width: 480px;
  margin-top: 12vh;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  gap: 16px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
.row > h1,
.row > h2 {
  margin-right: auto;
}
form.row {
  align-items: end;
}
.card {
  padding: 16px;
  gap: 12px;
  background: var(--surface);
  border: 1px solid var(--divider);
  border-radius: 12px;
}
.notice,
.badge {
  background: color-mix(in srgb, currentColor 8%, var(--surface));
}
.notice {
  padding: 12px;
  border: 1px solid color-mix(in srgb, currentColor 25%, transparent);
  border-radius: 12px;
}
.badge {
  padding: 4px 8px;
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}
dl {
  display: grid;
  grid-template-columns: minmax(96px, auto) minmax(0, 1fr);
  gap: 8px 16px;
  align-items: baseline;
}
dt {
  color: var(--muted);
}

label {
  display: grid;
  flex: 1 1 150px;
  gap: 4px;
  min-width: 0;
}
label.tick {
  display: flex;
  flex: none;
  align-items: center;
  gap: 8px;
  min-width: 48px;
  min-height: 48px;
}
input,
select,
textarea,
button,
.button {
  min-height: 48px;
  padding: 8px 12px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
}
input,
select,
textarea {
  width: 100%;
}
input[type='checkbox'] {
  width: 20px;
  min-height: 20px;
  margin: 0;
  accent-color: var(--accent);
}
[aria-invalid='true'] {
  border-color: var(--negative);
}
button,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  justify-self: start;
  padding: 8px 16px;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
button:hover,
.button:hover {
  opacity: 0.88;
}
.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}
.danger {
  color: var(--negative);
}
.quiet {
  border-color: transparent;
  background: none;
  color: var(--accent);
}

.table {
  position: relative;
  margin: 0 -16px;
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 4px 8px;
  border-top: 1px solid var(--divider);
  text-align: left;
}
th {
  height: 36px;
  border-top: 0;
  color: var(--muted);
  font-weight: 400;
  white-space: nowrap;
}
td {
  height: 48px;
  max-width: 360px;
}
th:first-child,
td:first-child {
  padding-left: 16px;
}
th:last-child,
td:last-child {
  padding-right: 16px;
}
td > a {
  display: inline-block;
  max-width: 100%;
  padding: 10px 0;
}
time {
  white-space: nowrap;
}
tbody tr:hover,
tbody tr:focus-within {
  background: var(--selected);
}

@media (min-width: 768px) {
  header {
    padding-inline: 24px;
  }
  main,
  footer {
    padding: 24px;
  }
}
@media (max-width: 1099px) {
  header nav {
    order: 1;
    flex: 1 0 100%;
  }
}
@media (max-width: 767px) {
  table:has(th:nth-child(3)) {
    width: max-content;
    min-width: 100%;
  }
  header form span,
  footer {
    display: none;
  }
}
.columns.pairs {
  grid-template-columns: repeat(auto-fit, minmax(min(440px, 100%), 1fr));
}
.whole {
  white-space: nowrap;
}
header form.row {
  align-items: center;
}
.fields {
  align-items: start;
}
.fields > label:has(textarea) {
  flex-basis: 100%;
}
.wide > label {
  flex-basis: 200px;
}
::placeholder {
  color: var(--muted);
}
:is(th, td):has(> .tick) {
  width: 64px;
  padding-block: 0;
}
.stack > label {
  flex: none;
}
.bulk {
  margin: 0 -16px -16px;
  padding: 16px;
  border-top: 1px solid var(--divider);
  border-radius: 0 0 12px 12px;
  background: var(--surface);
}
@media (min-width: 768px) and (min-height: 600px) {
  form:has(td :checked) .bulk {
    position: sticky;
    bottom: 0;
  }
  html:has(td :checked) {
    scroll-padding-bottom: 200px;
  }
}
