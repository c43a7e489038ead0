<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0B2E8A" />
    <meta name="color-scheme" content="only light" />
    <title>Cable Manager</title>
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <!-- In the page itself, so that the first answer on a slow line already shows something. -->
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }

      /* Screens scroll inside themselves, and pulling one down must not reload the page. */
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }

      /* It is the launch screen's ground too, until the app covers it. */
      #root {
        display: flex;
        background: #0b2e8a;
      }

      #launch {
        width: 144px;
        margin: auto;
      }

      /* A focused field comes into view with its label above and its error below. */
      input,
      textarea {
        scroll-margin-block: 56px;
      }
    </style>
  </head>
  <body>
    <noscript>Cable Manager needs JavaScript. Switch it on for this site, then reload.</noscript>
    <div id="root">
      <div id="launch" role="progressbar" aria-label="Cable Manager"><!-- icon --></div>
    </div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
