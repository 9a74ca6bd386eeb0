@font-face {
  font-family: Fraunces;
  font-weight: 700;
  font-display: swap;
  src: url(Fraunces-Bold.ttf);
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 400;
  font-display: swap;
  src: url(PlusJakartaSans-Regular.ttf);
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 600;
  font-display: swap;
  src: url(PlusJakartaSans-SemiBold.ttf);
}

:root {
  --page: #fbf8f6;
  --card: #fff;
  --rule: #eae2e6;
  --control: #998d9c;
  --ink: #241a26;
  --quiet: #6c6070;
  --accent: #6b2d5c;
  --tint: #f5e9f1;
  --danger: #b3261e;
  --blush: #fbeae8;
}

* {
  box-sizing: border-box;
  margin: 0;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

body {
  max-width: 30rem;
  margin: auto;
  padding: 1rem 1.25rem 2.5rem;
  background: var(--page);
  color: var(--ink);
  font:
    1rem/1.5 'Plus Jakarta Sans',
    sans-serif;
  overflow-wrap: anywhere;
}
main,
form,
.card {
  display: grid;
  gap: 1rem;
}
h1,
.brand {
  font-family: Fraunces, serif;
  font-weight: 700;
}
h1 {
  font-size: 1.75rem;
  line-height: 1.2;
}
h2 {
  color: var(--quiet);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.07em;
  padding-block: 0.1875rem;
  text-transform: uppercase;
}
h1 + p {
  margin-top: -0.5rem;
  color: var(--quiet);
}
a {
  display: flex;
  min-height: 2.75rem;
  align-items: center;
  justify-content: center;
  color: var(--accent);
  font-weight: 600;
}
a:active,
button:active {
  opacity: 0.7;
}

header {
  min-height: 2.75rem;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.625rem;
  margin-bottom: 1.5rem;
}
header img {
  border-radius: 0.625rem;
  background: var(--accent);
}
.brand {
  margin-right: auto;
  font-size: 1.25rem;
}

.card {
  padding: 1rem;
  border: 1px solid var(--rule);
  border-radius: 1.25rem;
  background: var(--card);
}
.step {
  display: grid;
  grid-template-columns: auto 1fr;
  column-gap: 0.75rem;
}
.step svg {
  grid-row: span 2;
  width: 1.5rem;
  fill: none;
  stroke: var(--accent);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.step circle {
  fill: var(--tint);
  stroke: none;
}
.done circle {
  fill: var(--accent);
}
.done path {
  stroke: var(--card);
}

.field {
  display: grid;
  gap: 0.375rem;
}
.field label {
  font-weight: 600;
}
.field input {
  outline-offset: -1px;
  width: 100%;
  min-height: 3rem;
  padding: 0 1rem;
  border: 1px solid var(--control);
  border-radius: 0.875rem;
  background: var(--card);
  color: inherit;
  font: inherit;
}
.field [aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.field p,
.note {
  font-size: 0.875rem;
}
.note {
  color: var(--quiet);
}
[role='alert'] {
  color: var(--danger);
}
.failure {
  padding: 0.75rem 1rem;
  border-radius: 0.875rem;
  background: var(--blush);
}

.choice {
  grid-template-columns: 1fr auto;
  align-items: center;
  cursor: pointer;
}
.choice input {
  width: 1.5rem;
  height: 1.5rem;
  accent-color: var(--accent);
}

button {
  min-height: 3rem;
  padding: 0.5rem 1.25rem;
  border: 0;
  border-radius: 1.5rem;
  background: var(--accent);
  color: var(--card);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.danger {
  background: var(--danger);
}
.secondary {
  border: 1px solid var(--rule);
  background: var(--card);
  color: inherit;
}
