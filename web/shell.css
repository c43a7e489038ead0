@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

/* Screens scroll inside themselves, and pulling one down must not reload the page. */
body {
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
}

/* The launch screen, until the app draws. */
#root:empty {
  background: #0b2e8a url('/icon-192.png') center / 96px no-repeat;
}

/* A focused field comes into view with its label above and its error below. */
input,
textarea {
  scroll-margin-block: 56px;
}
