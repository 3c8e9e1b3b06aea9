/* A phone draws no focus ring around a text input and no permanent scroll bars. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* A phone's multiline text input grows with its content. */
textarea {
  field-sizing: content;
}
