@font-face {
  font-family: Montserrat-Bold;
  src: url('../../src/assets/fonts/Montserrat-Bold.ttf');
}

@font-face {
  font-family: Roboto-Regular;
  src: url('../../src/assets/fonts/Roboto-Regular.ttf');
}

@font-face {
  font-family: Roboto-Medium;
  src: url('../../src/assets/fonts/Roboto-Medium.ttf');
}

@font-face {
  font-family: Roboto-Bold;
  src: url('../../src/assets/fonts/Roboto-Bold.ttf');
}

@font-face {
  font-family: Roboto-Italic;
  src: url('../../src/assets/fonts/Roboto-Italic.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
