/* A multiline TextInput grows with its text on a phone; a textarea needs this to do the same. */
textarea {
  field-sizing: content;
}
