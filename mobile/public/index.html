<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Kapitaso</title>
    <style>
      :root {
        color-scheme: light dark;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      [role='heading'] {
        text-wrap-style: balance;
      }
      /* The splash screen, until the app draws over it. */
      #root:empty {
        align-items: center;
        justify-content: center;
        background: #0b5369;
      }
      #root:empty::after {
        content: 'Kapitaso';
        color: #fff;
        font:
          700 28px system-ui,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>Kapitaso needs JavaScript. Kailangan ng Kapitaso ang JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
