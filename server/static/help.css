.help-contents a {
  display: flex;
  align-items: center;
  min-height: var(--target);
  font-weight: 600;
  text-decoration: none;
}

.help-contents a:hover {
  text-decoration: underline;
}

.help-contents {
  padding-block: 0.5rem;
}

.help-contents a + a {
  border-top: 1px solid var(--border);
}

.help-topic {
  border-inline-start: 4px solid var(--accent-light);
  scroll-margin-top: 1rem;
}

.help-topic h2 {
  font-size: 1.375rem;
}

.help-topic .notice {
  gap: 0.5rem;
}

.help-topic .notice :is(p, li) {
  color: var(--foreground);
}

@media (width >= 52rem) {
  .help-layout {
    grid-template-columns: 16rem minmax(0, 1fr);
    align-items: start;
  }

  .help-contents {
    position: sticky;
    top: 1rem;
  }
}
