dialog {
  width: 34rem;
  margin: auto;
  padding: 12px 16px 20px;
  border: 1px solid var(--separator);
  border-radius: 12px;
  background: var(--page);
  color: inherit;
}

dialog:modal {
  position: fixed;
}

dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}

dialog form {
  display: block;
}

dialog header {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  justify-items: start;
  gap: 12px;
  margin-bottom: 16px;
}

dialog h2 {
  font-size: 1.0625rem;
  text-align: center;
  overflow-wrap: anywhere;
}

dialog header .primary {
  justify-self: end;
}

dialog .surface ~ .surface {
  margin-top: 20px;
}

dialog .text-field {
  flex: 1;
  grid-template-columns: 1fr minmax(0, 19rem);
}

dialog :is(input[type='text'], select) {
  width: 19rem;
}
