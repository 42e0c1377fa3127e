/*
 * In a browser the stack navigator sets `display: none` on covered screens. FlashList then measures
 * their rows as 0 pixels high and renders all of them. Hidden screens keep their layout on a phone.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A multiline TextInput grows with its text on a phone. A textarea has a fixed row count. */
textarea {
  field-sizing: content;
}
