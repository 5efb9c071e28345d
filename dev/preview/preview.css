@font-face {
  font-family: Nunito-Regular;
  src: url('../../src/assets/fonts/Nunito-Regular.ttf');
}

@font-face {
  font-family: Nunito-Bold;
  src: url('../../src/assets/fonts/Nunito-Bold.ttf');
}

@font-face {
  font-family: Nunito-ExtraBold;
  src: url('../../src/assets/fonts/Nunito-ExtraBold.ttf');
}

@font-face {
  font-family: Nunito-Black;
  src: url('../../src/assets/fonts/Nunito-Black.ttf');
}

html,
body,
#root {
  height: 100%;
}

/* On a wide window the app and its sheets keep a phone's width. */
body {
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
  transform: translateZ(0);
}

html {
  background: #232428;
}

#root {
  display: flex;
  flex-direction: column;
}
