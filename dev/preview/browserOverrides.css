/* A multiline TextInput grows with its text on a phone; a textarea needs this to do the same. */
textarea {
  field-sizing: content;
}

/* A modal's backdrop takes the focus, which would outline the whole window. */
[aria-modal] [tabindex='-1'] {
  outline: none;
}
