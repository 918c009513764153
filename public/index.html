<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#1f2937" />
    <meta name="description" content="Inspections and food safety for quick-service chains." />
    <title>Linewalk</title>
    <link rel="icon" href="/favicon.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        touch-action: manipulation;
      }
      #root {
        display: flex;
      }
      /* As on a phone: text in a row breaks a long word, and an icon keeps its size. */
      :where(.flex-1, .shrink) {
        min-width: 0;
      }
      svg {
        flex-shrink: 0;
      }
    </style>
  </head>
  <body>
    <noscript>Linewalk needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
