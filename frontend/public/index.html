<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="theme-color"
      content="#ffffff"
      media="(prefers-color-scheme: light)"
    />
    <meta
      name="theme-color"
      content="#212121"
      media="(prefers-color-scheme: dark)"
    />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="icon" href="/app/icons/192.png" />
    <link rel="apple-touch-icon" href="/app/icons/apple.png" />
    <title>Flatmate</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        height: var(--visible-height, 100%);
      }
      #under-a-path {
        margin: auto 24px;
        font: 18px/1.5 system-ui;
      }
      body {
        overflow: hidden;
        background: var(--page);
      }
      #root {
        display: flex;
        max-width: 640px;
        margin: 0 auto;
      }
      :root {
        --page: #ffffff;
        --desk: #e8f0ff;
        --name: #2158f0;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --page: #212121;
          --desk: #111722;
          --name: #6ea3ff;
        }
      }
      /* In a desktop window the app is one raised card. */
      @media (min-width: 720px) and (min-height: 560px) {
        body {
          display: grid;
          place-items: center;
          margin: 0;
          background: var(--desk);
        }
        #root {
          width: 480px;
          height: min(var(--visible-height, 100vh) - 40px, 960px);
          overflow: hidden;
          border-radius: 24px;
          background: var(--page);
          box-shadow: 0 8px 40px rgb(0 0 0 / 18%);
        }
      }
      @media (min-width: 900px) and (min-height: 560px) {
        body::before {
          content: 'Flatmate';
          position: fixed;
          top: 28px;
          left: 32px;
          padding-left: 44px;
          background: url(/app/icons/192.png) left / 32px no-repeat;
          color: var(--name);
          font:
            500 22px/40px -apple-system,
            BlinkMacSystemFont,
            'Segoe UI',
            Roboto,
            Helvetica,
            Arial,
            sans-serif;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Flatmate needs JavaScript.</noscript>
    <div id="root">
      <p id="under-a-path" hidden>
        Flatmate cannot run under a path. Ask whoever runs it to give it an
        address of its own, like flat.example.org.
      </p>
    </div>
    <!-- The server's content security policy allows exactly this text. -->
    <!-- prettier-ignore -->
    <script>document.getElementById('under-a-path').hidden = location.pathname.indexOf('/app/') < 1</script>
  </body>
</html>
