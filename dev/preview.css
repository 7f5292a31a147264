/* Keeps the app at a phone's width in a desktop window. */
#root {
  position: relative;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
}

body {
  background: #51625d;
}

/* The app draws its own focus frame around inputs. */
input,
textarea {
  outline: none;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A native header insets its action. */
#root [data-testid='header-action'] {
  margin-right: 16px;
}

/* A native header shortens a long title instead of drawing it under the action. */
#root div:has(> [data-testid='header-action']) {
  flex: 1 0 auto;
}

#root div:has(+ div > [data-testid='header-action']) {
  flex: 0 1 auto;
}
