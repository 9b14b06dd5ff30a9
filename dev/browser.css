/* A phone draws no focus ring around a text input or a dialog. */
input:focus,
textarea:focus,
[tabindex='-1']:focus {
  outline: none;
}

/* react-native-web draws a switch in the style of Android 5, and ignores `thumbColor` when it is on. */
div:has(> input[role='switch']) {
  width: 46px !important;
  height: 28px !important;
}

div:has(> input[role='switch']) > div:nth-child(1) {
  height: 100% !important;
  border-radius: 14px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  width: 24px !important;
  height: 24px !important;
  margin-top: 2px !important;
  margin-inline-start: 2px !important;
  transform: none !important;
  background-color: white !important;
  box-shadow: none !important;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  margin-inline-start: -26px !important;
}

/*
 * A phone keeps the layout of a covered screen. The browser's navigator sets `display: none`, so a
 * virtualized list measures every row as empty and comes back blank.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
