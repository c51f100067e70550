<!DOCTYPE html>
<html lang="de">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Streitwerk</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        color-scheme: light dark;
      }
      #root {
        display: flex;
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
      }
      @font-face {
        font-family: IBMPlexSans-Regular;
        src: url(../../assets/fonts/IBMPlexSans-Regular.ttf);
      }
      @font-face {
        font-family: IBMPlexSans-Medium;
        src: url(../../assets/fonts/IBMPlexSans-Medium.ttf);
      }
      @font-face {
        font-family: IBMPlexSans-SemiBold;
        src: url(../../assets/fonts/IBMPlexSans-SemiBold.ttf);
      }
      @font-face {
        font-family: SourceSerif4-SemiBold;
        src: url(../../assets/fonts/SourceSerif4-SemiBold.ttf);
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
