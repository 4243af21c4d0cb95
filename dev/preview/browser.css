/* A phone draws no focus ring around an input, and stacks an SVG like any other view. */
input:focus,
textarea:focus {
  outline: none;
}

svg {
  position: relative;
  flex-shrink: 0;
}
