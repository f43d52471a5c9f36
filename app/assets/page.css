@font-face {
  font-family: AtkinsonHyperlegibleNext-Regular;
  src: url('./fonts/AtkinsonHyperlegibleNext-Regular.ttf');
}

@font-face {
  font-family: AtkinsonHyperlegibleNext-Bold;
  src: url('./fonts/AtkinsonHyperlegibleNext-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #121212;
  color-scheme: dark;
}

#root {
  display: flex;
}

:focus-visible {
  outline: 2px solid #4da3ff;
  outline-offset: -2px;
}
