<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Doubles Tennis Tracker</title>
    <meta name="description" content="Your doubles group’s scores, ratings and seasons." />
    <meta name="theme-color" content="#F6F1E4" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0D1712" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        color-scheme: light dark;
        background: #f6f1e4;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      /* Shown while the app downloads. */
      #root:empty {
        background: #123524 url('/icon-192.png') center / 96px no-repeat;
      }
      [data-initial]::before {
        content: attr(data-initial);
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0d1712;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Doubles Tennis Tracker.</noscript>
    <div id="root"></div>
  </body>
</html>
