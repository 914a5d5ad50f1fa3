/* Navigation */

.tabs {
  display: flex;
  flex: 1 0 100%;
  flex-wrap: wrap;
  order: 1;
  padding: 0.1875rem;
  border-radius: 0.75rem;
  background: var(--border);
}

.tabs a {
  display: grid;
  flex: auto;
  place-items: center;
  min-height: var(--target);
  padding-inline: 0.625rem;
  border-radius: 0.5625rem;
  color: var(--secondary);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}

.tabs a[aria-current='true'] {
  background: var(--surface);
  color: var(--primary-dark);
}

.back-link {
  display: inline-flex;
  align-items: center;
  min-height: var(--target);
  width: fit-content;
  margin-block: -1rem;
  gap: 0.5rem;
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}

.back-link::before {
  content: '←' / '';
}

/* Lists */

.list {
  padding: 0;
  list-style: none;
}

.list > li + li {
  border-top: 1px solid var(--border);
}

.list-row {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 3.75rem;
  padding-block: 0.5rem;
  color: inherit;
  text-decoration: none;
}

a.list-row::after {
  flex: none;
  width: 0.5rem;
  height: 0.5rem;
  margin-inline: 0.25rem;
  border: solid var(--muted);
  border-width: 2px 2px 0 0;
  content: '';
  rotate: 45deg;
}

a.list-row:hover .list-title {
  color: var(--primary);
}

.list-title {
  font-weight: 600;
}

.grow {
  flex: 1;
  min-width: 0;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5rem;
  height: 2.5rem;
  border-radius: 50%;
  background: var(--brand-gradient);
  color: var(--surface);
  font-weight: 700;
}

.avatar.tile {
  border-radius: 0.75rem;
  background: var(--primary-tint);
  color: var(--primary);
}

.pill {
  display: inline-block;
  padding: 0.125rem 0.625rem;
  border-radius: 1rem;
  background: var(--accent-tint);
  color: var(--accent);
  font-size: 0.75rem;
  font-weight: 600;
  vertical-align: middle;
}

.empty-state {
  padding: 2rem 1rem;
  text-align: center;
}

/* Forms */

.narrow {
  max-width: 34rem;
}

.field {
  display: grid;
  gap: 0.375rem;
}

label {
  color: var(--secondary);
  font-size: 0.875rem;
  font-weight: 600;
}

input,
select {
  width: 100%;
  min-height: 3rem;
  padding: 0.5rem 1rem;
  border: 1px solid var(--muted);
  border-radius: 1rem;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

input::placeholder {
  color: var(--muted);
}

select {
  padding-inline-end: 2.5rem;
  background: var(--surface) url('chevron-down.svg') right 1rem center / 1rem no-repeat;
  appearance: none;
}

:is(input, select):focus-visible {
  outline-offset: -1px;
}

[aria-invalid='true'] {
  border: 2px solid var(--danger);
}

.field-error {
  color: var(--danger);
  font-size: 0.875rem;
}

input[type='file'] {
  padding: 1.25rem 1rem;
  border-style: dashed;
  background: var(--page);
}

::file-selector-button {
  min-height: var(--target);
  margin-inline-end: 0.75rem;
  padding-inline: 1.25rem;
  border: 0;
  border-radius: 1.5rem;
  background: var(--primary-tint);
  color: var(--primary-dark);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

details[open] > summary {
  margin-bottom: 1rem;
}

.code-block {
  padding: 0.75rem 1rem;
  border-radius: 0.75rem;
  background: var(--subtle);
  font-size: 0.8125rem;
  white-space: pre-wrap;
  user-select: all;
}

/* Import */

.totals {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr));
  gap: 0.75rem;
  text-align: center;
}

.totals .card {
  display: flex;
  flex-direction: column-reverse;
  padding: 1rem 0.5rem;
}

.totals dd {
  color: var(--primary);
  font-size: 1.5rem;
  font-weight: 700;
}

progress {
  width: 100%;
  height: 1.5rem;
  accent-color: var(--primary);
}

/* Sign-in and error pages */

.standalone {
  display: grid;
  grid-template: auto 1fr auto / minmax(0, 1fr);
  align-items: center;
  min-height: 100dvh;
}

.standalone::before,
.standalone::after {
  height: 18vh;
  background: url('curve.svg') 0 0 / 100% 100%;
  content: '';
}

.standalone::after {
  rotate: 180deg;
}

.standalone main {
  max-width: 26rem;
  padding-block: 1rem;
}

.standalone-heading {
  display: grid;
  justify-items: center;
  gap: 0.5rem;
  text-align: center;
}

.text-link {
  display: grid;
  place-items: center;
  min-height: var(--target);
  font-size: 0.875rem;
  font-weight: 600;
}

@media (width >= 52rem) {
  .tabs {
    flex: 0 1 26rem;
    order: 0;
  }

  .with-sidebar {
    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
    align-items: start;
  }
}
