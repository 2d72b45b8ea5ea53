/* A phone draws no focus outline. */
input,
textarea {
  outline: none;
}
