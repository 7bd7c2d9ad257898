<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <meta name="theme-color" content="#FFE4E8" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #ffe4e8;
      }
      #root {
        display: flex;
        flex: 1;
      }
      /* React Native for Web makes a layer of every view and text, and each click is tested against all layers. */
      #root [data-unlayered],
      #root [data-unlayered] * {
        position: static;
        z-index: auto;
      }
      /* With an animation ahead of it, Chromium moves a layer without sorting the page into layers again. */
      [data-own-layer] {
        animation: never-due 1s 1000000s;
      }
      @keyframes never-due {
        to {
          transform: none;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Store Room Operations needs JavaScript. 자바스크립트를 켜 주세요.</noscript>
    <div id="root"></div>
  </body>
</html>
