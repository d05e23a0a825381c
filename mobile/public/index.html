<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
        /* Korean lines break between words. */
        word-break: keep-all;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: light-dark(#f8fafc, #0f172a);
      }
      #root {
        display: flex;
      }
      /* The splash, until the app draws its first screen. */
      #root:empty {
        background: url('/splash.png') center / 120px no-repeat;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
