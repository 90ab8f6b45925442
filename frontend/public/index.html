<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Flatmate</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        max-width: 640px;
        margin: 0 auto;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #212121;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Flatmate needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
