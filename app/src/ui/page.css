html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  overscroll-behavior: none;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

* {
  scrollbar-width: thin;
}

:focus-visible {
  outline: 2px solid var(--focus);
  outline-offset: -2px;
}

button:focus-visible {
  box-shadow: inset 0 0 0 4px Canvas;
}

textarea {
  field-sizing: content;
}

/* As on a phone. */
svg {
  flex-shrink: 0;
}
