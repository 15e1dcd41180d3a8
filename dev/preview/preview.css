@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  color-scheme: light dark;
  background: light-dark(#dfe1e8, #26272b);
  font:
    15px/1.4 system-ui,
    sans-serif;
}

body {
  margin: 0;
}

#root {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  column-gap: 32px;
  min-height: 100vh;
}

/* In a narrow window the app fills the viewport, and the panel follows below. */
.device {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100vh;
  overflow: hidden;
}

/* In a browser only, Paper gives its progress bar the parent's full height. */
.device [role='progressbar'] {
  height: auto;
}

.device input {
  outline: none;
}

@media (min-width: 800px) {
  .device {
    width: 390px;
    height: min(844px, 100vh - 44px);
    border: 10px solid #111;
    border-radius: 28px;
  }
}

.panel {
  width: 300px;
  padding: 16px;
}

.panel h1 {
  display: flex;
  align-items: center;
  gap: 10px;
  margin: 0;
  font-size: 20px;
}

.panel img {
  width: 36px;
  border-radius: 8px;
}

.panel h2 {
  margin: 20px 0 6px;
  font-size: 13px;
  text-transform: uppercase;
}

.panel p {
  margin: 6px 0;
}

.panel label {
  display: flex;
  align-items: baseline;
  gap: 6px;
  margin-bottom: 4px;
}

.panel button {
  padding: 6px 10px;
  border: 1px solid light-dark(#c7c7c9, #55555a);
  border-radius: 8px;
  background: light-dark(#fff, #1c1c1e);
  font: inherit;
}

.panel .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
