<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />

    <meta
      name="description"
      content="Book classes, check in with one tap and keep your weekly streak." />
    <title>Group Fitness</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="stylesheet" href="/page.css" />
    <script type="module" src="/main.tsx"></script>
  </head>
  <body>
    <noscript>Group Fitness needs JavaScript.</noscript>
    <main id="root"></main>
  </body>
</html>
