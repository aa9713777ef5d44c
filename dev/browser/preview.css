/* Shows the app at a phone's width in a desktop window. */
body {
  margin: 0 auto;
  max-width: 430px;
}

/* A browser scrolls even a hidden overflow to a focused field, which would displace a sheet. */
#root,
[role='dialog'][aria-label] > div {
  overflow: clip;
}

/* Draws react-native-web's switch in the proportions of a phone's. */
div:has(> input[role='switch']) {
  width: 50px !important;
  height: 30px !important;

  > div:first-child {
    height: 100%;
    border-radius: 15px !important;
  }

  > div:nth-child(2) {
    width: 24px !important;
    height: 24px !important;
    margin: 3px !important;
    background: #fff !important;
  }

  &:has(> :checked) > div:nth-child(2) {
    margin-left: -27px !important;
  }
}
