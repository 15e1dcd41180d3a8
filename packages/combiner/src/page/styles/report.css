.report-frame {
  display: block;
  width: 100%;
  height: 80vh;
  border: 0;
  color-scheme: light;
}
