<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Jotlens</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
      }
      body {
        align-items: center;
        background: #dde2e8;
        display: flex;
        justify-content: center;
        overflow: hidden;
      }
      /* The browser's own image drag would cancel pan gestures. */
      img {
        -webkit-user-drag: none;
      }
      #root {
        background: #08111b;
        display: flex;
        height: 100%;
        overflow: hidden;
        width: 100%;
      }
      @media (min-width: 500px) {
        #root {
          border-radius: 36px;
          max-height: 844px;
          width: 390px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
