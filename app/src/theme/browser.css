/* Expo ignores this file on phones. */

:root {
  color-scheme: only light;
  -webkit-font-smoothing: antialiased;
}

/* A text field's frame shows its focus instead. */
:is(input:not([type='checkbox']), textarea):focus-visible {
  outline: none;
}

/* Grows with its text, as a multiline field does on phones. */
textarea {
  field-sizing: content;
}

/* Lets recycled rows set their own order for Tab and screen readers. */
div:has(> [data-testid='answer-cell'], > [data-testid='question-cell']) {
  reading-flow: source-order;
}
