<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <script src="/claim-log.js" defer></script>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <link rel="stylesheet" href="/fonts/fonts.css" />
    <link rel="preload" href="/fonts/icons.woff2" as="font" crossorigin />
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
      /* A screen behind another is out of sight and of the keyboard's reach, but stays laid out:
         a list that measures its rows as 0 high draws all of them, and loses its place. */
      [aria-hidden='true'][style*='display: none'],
      [aria-hidden='true'] [data-page] {
        display: flex !important;
        visibility: hidden;
      }
      /* The splash, until the app draws its first screen. */
      #root:empty {
        background: url('/splash.svg') center / 120px no-repeat;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
