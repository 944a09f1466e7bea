<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>API reference · Dewmark</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/docs/swagger-ui.css" />
    <link rel="stylesheet" href="/docs/theme.css" />
    <script src="/docs/swagger-ui.js" defer></script>
    <script src="/docs/start.js" defer></script>
  </head>
  <body>
    <header class="page-header">
      <svg width="32" height="32" viewBox="0 0 36 36" aria-hidden="true">
        <rect width="36" height="36" rx="9" fill="#0b5c5f" />
        <path d="M18 6c4.6 5.6 8.5 10 8.5 15a8.5 8.5 0 0 1-17 0c0-5 3.9-9.4 8.5-15z" fill="#fff" />
        <path
          d="m14 21.2 3 3 5.2-6"
          fill="none"
          stroke="#0b5c5f"
          stroke-width="2.4"
          stroke-linecap="round"
          stroke-linejoin="round" />
      </svg>
      <strong>Dewmark</strong>
      <a href="/console/integrations">Open the console</a>
    </header>
    <main id="reference"></main>
  </body>
</html>
