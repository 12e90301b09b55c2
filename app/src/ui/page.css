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

:is(button, [role='radio'], [role='checkbox'], [role='tab']):focus-visible {
  box-shadow: inset 0 0 0 4px Canvas;
}

/* It takes the focus only to be read out. */
h1:focus-visible {
  outline: none;
}

#announcements {
  position: absolute;
  top: 0;
  clip-path: inset(50%);
}

textarea {
  field-sizing: content;
}

/* As on a phone. */
svg {
  flex-shrink: 0;
}
