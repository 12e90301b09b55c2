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

/* The base of elements.web.tsx. In a layer, so that any style given to an element wins. */
@layer {
  [data-box],
  [data-span] {
    position: relative;
    box-sizing: border-box;
    margin: 0;
    padding: 0;
    border: 0 solid;
    text-align: start;
  }

  [data-box] {
    display: flex;
    flex: 0 0 auto;
    flex-direction: column;
    align-content: flex-start;
    align-items: stretch;
    z-index: 0;
    min-width: 0;
    min-height: 0;
    background: none;
    list-style: none;
  }

  [data-box='touchable'] {
    cursor: pointer;
    touch-action: manipulation;
  }

  [data-box='touchable']:active {
    opacity: 0.6;
  }

  [data-box='touchable'][aria-disabled] {
    cursor: default;
    opacity: 0.45;
  }

  [data-span] {
    white-space: pre-wrap;
    overflow-wrap: break-word;
    unicode-bidi: plaintext;
  }

  [data-span] [data-span] {
    white-space: inherit;
  }

  [data-span='one-line'] {
    max-width: 100%;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  [data-span='some-lines'] {
    display: -webkit-box;
    max-width: 100%;
    overflow: clip;
    -webkit-box-orient: vertical;
  }
}
