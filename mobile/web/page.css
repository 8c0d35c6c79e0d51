@font-face {
  font-family: Outfit-Regular;
  src: url('../src/assets/fonts/Outfit-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: Outfit-Medium;
  src: url('../src/assets/fonts/Outfit-Medium.ttf');
  font-display: swap;
}
@font-face {
  font-family: Outfit-SemiBold;
  src: url('../src/assets/fonts/Outfit-SemiBold.ttf');
  font-display: swap;
}
@font-face {
  font-family: Outfit-Bold;
  src: url('../src/assets/fonts/Outfit-Bold.ttf');
  font-display: swap;
}
@font-face {
  font-family: Outfit-ExtraBold;
  src: url('../src/assets/fonts/Outfit-ExtraBold.ttf');
  font-display: swap;
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  background: #000;
  color-scheme: dark;
  overscroll-behavior: none;
}
#app {
  display: flex;
  height: 100%;
  overflow: hidden;
}
[data-press-on-lift]:active {
  opacity: 0.7;
}
