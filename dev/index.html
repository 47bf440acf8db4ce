<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Rotacell</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <main id="phone"></main>
    <nav aria-label="Preview scenarios">
      <strong>Scenarios</strong>
      <a href="./">Kept data</a>
      <a href="?scenario=demo">Demo</a>
      <a href="?scenario=usual">Usual: 30 sets</a>
      <a href="?scenario=large">Large: 300 sets</a>
      <a href="?scenario=extreme">Extreme content</a>
      <a href="?scenario=edge-cases">Edge cases</a>
      <a href="?scenario=storage-full">Storage full</a>
      <a href="?scenario=load-error">Load error</a>
    </nav>
    <input id="file-input" type="file" hidden />
    <script type="module" src="./index.js"></script>
  </body>
</html>
