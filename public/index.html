<!doctype html>
<!-- Translation swaps the text nodes that React holds, which crashes the page. -->
<html lang="%LANG_ISO_CODE%" translate="no">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <!-- Or a browser's forced dark mode repaints the app's own. -->
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
    <!-- Forced colours, as in Windows' contrast themes, take away the fills that mark things here. -->
    <style media="(forced-colors: active)">
      :is([data-look], [role="radio"], [role="dialog"], [role="alert"]):not(:focus-visible) {
        outline: 1px solid CanvasText !important;
        outline-offset: -1px;
      }
      :is(button, [role="radio"], [data-testid^="more-"]) path {
        stroke: CanvasText;
      }

      /* What is chosen or switched on. Left forced, its text would get a plate of Canvas. */
      :is([aria-checked="true"], [data-look="selected"]) {
        forced-color-adjust: none;
        background-color: Highlight !important;
      }
      :is([aria-checked="true"], [data-look="selected"]) * {
        color: HighlightText !important;
        stroke: HighlightText !important;
      }
      :focus-visible {
        outline: 2px solid CanvasText;
        outline-offset: 1px;
      }

      /* A switch is a track and a thumb, under an unseen checkbox. */
      div:has(~ input[role="switch"]) {
        outline: 1px solid CanvasText;
        background-color: Canvas !important;
      }
      div:has(~ input[role="switch"]:checked) {
        background-color: Highlight !important;
      }

      /* The neck is a picture whose colours have meanings, so it keeps them. */
      [data-testid="fingerboard"] {
        forced-color-adjust: none;
      }
      [data-testid^="string-"] {
        background-color: CanvasText !important;
      }
    </style>
  </head>
  <body>
    <noscript>You need to enable JavaScript to run this app.</noscript>
    <div id="root"></div>
  </body>
</html>
