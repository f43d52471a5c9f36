<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#121212" />
    <title>Health Care Tracking</title>
    <link rel="icon" href="./assets/icon.svg" />
    <link rel="stylesheet" href="./assets/page.css" />
  </head>
  <body>
    <noscript>Health Care Tracking needs JavaScript.</noscript>
    <div id="root"></div>
    <script type="module" src="./index.web.js"></script>
  </body>
</html>
