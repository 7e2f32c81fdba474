<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <title>Local SEO Dashboard</title>
    <style>
      :root {
        --accent: #2453d6;
        background: #f6f7f9;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --accent: #8aabff;
          background: #0e1116;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid var(--accent);
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Local SEO Dashboard needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
