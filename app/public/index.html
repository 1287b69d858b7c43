<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      /* react-native-web needs a full-height root, and scrolls inside it. */
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Ative o JavaScript do navegador para usar o aplicativo.</noscript>
    <div id="root"></div>
  </body>
</html>
