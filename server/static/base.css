/* Shared by the admin portal and Help. The colours are those of app/src/theme/tokens.ts. */

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('inter.woff2') format('woff2');
}

:root {
  --page: #f8fafc;
  --surface: #ffffff;
  --subtle: #f3f4f6;
  --border: #e5e7eb;
  --foreground: #111827;
  --secondary: #4b5563;
  --muted: #6b7280;
  --primary: #4f46e5;
  --primary-dark: #3730a3;
  --primary-tint: #eef2ff;
  --accent: #6d28d9;
  --accent-light: #8b5cf6;
  --accent-tint: #f5f3ff;
  --success: #047857;
  --success-tint: #ecfdf5;
  --warning-dark: #92400e;
  --warning-tint: #fef3c7;
  --danger: #b91c1c;
  --danger-tint: #fef2f2;
  --brand-gradient: linear-gradient(135deg, #3933c6, #a05fff 140%);
  --card-shadow: 0 2px 8px rgb(17 24 39 / 7%);
  --brand-shadow: 0 4px 10px rgb(79 70 229 / 30%);
  --target: 2.75rem;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--foreground);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.875rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
  margin-bottom: 0.25rem;
}

h2 {
  font-size: 1.125rem;
  line-height: 1.3;
}

h3 {
  font-size: 1rem;
}

a {
  color: var(--primary);
}

:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

.column {
  width: 100%;
  max-width: 62rem;
  margin-inline: auto;
  padding-inline: 1rem;
}

main.column {
  padding-block: 1.75rem 3rem;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 1rem;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem 0.75rem;
}

.spread {
  justify-content: space-between;
}

.secondary {
  color: var(--secondary);
}

.caption {
  color: var(--secondary);
  font-size: 0.875rem;
}

.site-header {
  padding-block: 0.5rem;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}

.brand {
  display: inline-flex;
  align-items: center;
  gap: 0.625rem;
  min-height: var(--target);
  color: inherit;
  font-size: 1.125rem;
  font-weight: 700;
  text-decoration: none;
}

.card {
  padding: clamp(1rem, 3vw, 1.5rem);
  border-radius: 1rem;
  background: var(--surface);
  box-shadow: var(--card-shadow);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: var(--target);
  padding: 0.5rem 1.25rem;
  border: 0;
  border-radius: 1.5rem;
  background: var(--primary-tint);
  color: var(--primary-dark);
  font: inherit;
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;
  overflow-wrap: normal;
  cursor: pointer;
}

.button:hover {
  filter: brightness(0.96);
}

.button:active {
  scale: 0.97;
}

.button.primary {
  background: var(--brand-gradient);
  box-shadow: var(--brand-shadow);
  color: var(--surface);
}

.button.destructive {
  background: var(--danger);
  color: var(--surface);
}

.button:disabled {
  background: var(--subtle);
  box-shadow: none;
  color: var(--muted);
  cursor: not-allowed;
}

.notice {
  padding: 0.875rem 1rem;
  border-radius: 0.75rem;
}

:is(.notice, .pill).success {
  background: var(--success-tint);
  color: var(--success);
}

:is(.notice, .pill).warning {
  background: var(--warning-tint);
  color: var(--warning-dark);
}

:is(.notice, .button).danger {
  background: var(--danger-tint);
  color: var(--danger);
}

.bullets {
  display: grid;
  gap: 0.5rem;
  padding-inline-start: 1.25rem;
}
