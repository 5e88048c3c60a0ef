<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html { height: 100%; color-scheme: light dark; background: light-dark(#dbd5d1, #1c1819); }
      body { height: 100%; margin: 0; overflow: hidden; background: light-dark(#f8f6f4, #000); -webkit-font-smoothing: antialiased; }
      * { scrollbar-width: none; }
      ::selection { background: rgb(185 102 143 / 25%); }
      #root { display: flex; height: 100%; }

      /* The browser's bottom sheet, restyled after the phones' own. */
      [data-vaul-drawer] { outline: none; }
      html [data-vaul-handle] { margin-top: 10px; background: light-dark(#e7e1dd, #3d3337); opacity: 1; }

      .date-time-picker {
        padding: 16px;
        border: 0;
        border-radius: 14px;
        background: light-dark(#f0ebe8, #241e20);
        font: 18px Inter_500Medium, sans-serif;
      }

      /* A wide window frames the app at phone size. The transform keeps fixed sheets inside the frame. */
      @media (min-width: 600px) {
        html { display: grid; place-items: center; }
        body {
          width: 390px;
          height: min(844px, 100vh - 32px);
          border-radius: 32px;
          box-shadow: 0 24px 64px rgb(0 0 0 / 25%);
          transform: translateZ(0);
          contain: paint;
        }
        #root { box-sizing: border-box; padding-top: 16px; }
      }

      @media (prefers-reduced-motion: reduce) {
        [data-vaul-drawer], [data-vaul-overlay] { animation-duration: 1ms !important; transition: none !important; }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
