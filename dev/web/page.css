html {
  background: #ded6da;
}

* {
  text-rendering: geometricPrecision;
}

/* Match a native TextInput, which has no focus outline and no intrinsic width. */
input,
textarea {
  min-width: 0;
  outline: none;
}

/* A native multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}

/* Yoga's default is `flexShrink: 0`, so a long label does not shrink its icon. */
svg {
  flex-shrink: 0;
}

/* Gesture Handler sets `touch-action: none` inline, which blocks scrolling over the carousel. */
[style*='touch-action: none'] {
  touch-action: pan-y !important;
}

/* The body is the phone. Its transform keeps dialogs, which are fixed to it, inside. */
body {
  max-width: 430px;
  height: 100dvh;
  margin: 0 auto;
  transform: translate(0);
}

#app {
  display: flex;
  height: 100%;
  overflow: hidden;
  background: theme('colors.page');
}

#mailbox {
  display: none;
}

@media (min-width: 900px) {
  body {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    margin-top: max(16px, (100dvh - 844px) / 2);
    transform: translateX(-190px);
  }

  #app {
    padding-top: 16px;
  }

  #app,
  [aria-modal] {
    overflow: hidden;
    border-radius: 32px;
  }

  #mailbox {
    position: absolute;
    inset: 0 auto 0 calc(100% + 40px);
    display: block;
    width: 340px;
    padding-top: 16px;
    overflow-y: auto;
    overflow-wrap: anywhere;
    color: theme('colors.ink');
    font: 13px/1.5 PlusJakartaSans-Regular;
  }

  #mailbox h2 {
    font: 22px/1.5 Fraunces-Bold;
  }

  #mailbox h3 {
    font: 15px/1.5 PlusJakartaSans-SemiBold;
  }

  #mailbox article {
    display: grid;
    gap: 4px;
    margin-top: 12px;
    padding: 16px;
    border-radius: 20px;
    background: theme('colors.card');
    white-space: pre-line;
  }
}
