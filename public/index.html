<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <!-- The browser itself refuses any request to another origin. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self' blob: data: 'unsafe-inline' 'wasm-unsafe-eval'; form-action 'none'"
    />
    <title>%WEB_TITLE%</title>
    <style>
      :root {
        color-scheme: light dark;
        background: light-dark(#eeeeee, #1c1917);
      }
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
      }
      /* The router takes covered screens out of the layout, which costs a list its scroll position. */
      [aria-hidden="true"][style*="display: none"]:has([role="main"]) {
        display: flex !important;
        visibility: hidden;
        content-visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
