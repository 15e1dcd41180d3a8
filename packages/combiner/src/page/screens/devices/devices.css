.question > .grow {
  display: grid;
  flex-basis: 24rem;
  gap: 2px;
  padding: 6px 0;
}

.question > .grow > div:not(.detail) {
  font-size: 0.875rem;
}
