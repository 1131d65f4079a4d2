<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100%;
        overflow: clip;
        user-select: none;
      }
      .framed {
        display: grid;
        place-items: center;
        overflow: hidden;
        background: #26262a;
      }
      .framed body {
        position: relative;
        border-radius: 24px;
        box-shadow:
          0 0 0 6px #000,
          0 0 0 7px #55555c;
      }
    </style>
    <link rel="stylesheet" href="/drawer.css" data-html2canvas-ignore />
    <link rel="stylesheet" href="/phone.css" data-html2canvas-ignore />
  </head>
  <body>
    <main id="root"></main>
    <aside id="drawer" aria-label="Development tools"></aside>
  </body>
</html>
