<!doctype html>
<html lang="en" data-theme="dark">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pelota back office</title>
    <link rel="icon" href="../mobile/web/public/icon.svg" />
  </head>
  <body>
    <div id="office"></div>
    <script type="module" src="./src/main.jsx"></script>
  </body>
</html>
