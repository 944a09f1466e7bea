<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dewmark</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="controls"></div>
    <div id="app"></div>
  </body>
</html>
