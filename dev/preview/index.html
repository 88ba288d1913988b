<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Forkmark</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: MaterialDesignIcons;
        src: url('/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
      }

      /* On Linux, react-native-web's system font stack reaches Roboto. Inter, where
         it is installed, is closer to a phone's system font. */
      @font-face {
        font-family: Roboto;
        font-weight: 400;
        src: local('Inter Regular');
      }
      @font-face {
        font-family: Roboto;
        font-weight: 500;
        src: local('Inter Medium');
      }
      @font-face {
        font-family: Roboto;
        font-weight: 600;
        src: local('Inter Semi Bold'), local('Inter SemiBold');
      }
      @font-face {
        font-family: Roboto;
        font-weight: 700;
        src: local('Inter Bold');
      }
      @font-face {
        font-family: Roboto;
        font-weight: 800;
        src: local('Inter Extra Bold'), local('Inter ExtraBold');
      }

      html {
        height: 100%;
        background: #3c4043;
      }
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
        /* Makes the body the containing block of modals, which are position: fixed. */
        contain: strict;
      }
      #root {
        display: flex;
        height: 100%;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }

      /* A phone's switch. react-native-web's ignores `thumbColor` while it is on. */
      :has(> input[role='switch']) {
        width: 50px !important;
        height: 30px !important;
        > :nth-child(1) {
          height: 100% !important;
          border-radius: 15px !important;
        }
        > :nth-child(2) {
          width: 26px !important;
          height: 26px !important;
          margin-top: 2px !important;
          margin-left: 2px !important;
          background: white !important;
        }
        &:has(> :checked) > :nth-child(2) {
          margin-left: -28px !important;
        }
      }

      /* A phone's status bar and home indicator. react-native-safe-area-context reads
         the insets from the padding of this element. */
      body > [style*='safe-area-inset'] {
        padding: 47px 0 34px !important;
      }
      @media (max-height: 700px) {
        body > [style*='safe-area-inset'] {
          padding: 20px 0 0 !important;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      window.previewSettings ??= PREVIEW_SETTINGS;
      // React Native libraries expect these two globals.
      window.global = window;
      window.process = {env: {}};
    </script>
    <script src="PREVIEW_BUNDLE_PATH"></script>
  </body>
</html>
