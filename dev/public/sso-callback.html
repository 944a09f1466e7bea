<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <title>Returning to Dewmark</title>
  </head>
  <body>
    <p>Returning to Dewmark…</p>
    <script>
      window.opener.postMessage(window.location.search, window.location.origin);
    </script>
  </body>
</html>
