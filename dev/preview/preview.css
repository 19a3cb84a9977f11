@import '../../global.css';

/* react-native-web's system font stack names Roboto, which most computers lack. */
@font-face {
  font-family: Roboto;
  font-weight: 100 900;
  src: url('@fontsource-variable/roboto/files/roboto-latin-wght-normal.woff2');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* The colors of everything around the app: the panel, the frame and the system sheets. */
.system-sheet,
#tools {
  --font-family: Roboto, system-ui, sans-serif;
  --backdrop: #eef1f8;
  --surface: #ffffff;
  --raised: #f1f5f9;
  --border: #dde3ee;
  --text: #0f172a;
  --secondary-text: #526177;
  --accent: #4e51d8;
  --accent-tint: #ebecfd;

  @media (prefers-color-scheme: dark) {
    --backdrop: #080d1a;
    --surface: #161f33;
    --raised: #212c44;
    --border: #29354f;
    --text: #f1f5f9;
    --secondary-text: #a0aec0;
    --accent: #a5adfb;
    --accent-tint: #273152;
  }
}

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws no focus ring around a text field and no scroll bar beside its content. */
body > :not(#tools, dialog) :is(input, textarea) {
  outline: none;
}

body > :not(#tools) * {
  scrollbar-width: none;
}

/* FlashList measures its rows as 0 px high inside a hidden screen, and then mounts all of them. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone detaches an inactive tab. The browser only moves it behind, where it can take focus. */
#root [style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}

/* A multiline field grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}
