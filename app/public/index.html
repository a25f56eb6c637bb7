<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta name="theme-color" content="#f2f2f7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#000000" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icon-48.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      /* The web's Inter has only Latin letters. Other scripts would else be drawn in the browser's default serif. */
      @font-face {
        font-family: Inter_400Regular;
        src: local('Roboto'), local('Helvetica Neue'), local('Segoe UI'), local('Liberation Sans');
        unicode-range: U+100-10FFFF;
      }
      @font-face {
        font-family: Inter_600SemiBold;
        src: local('Roboto Bold'), local('Helvetica Neue Bold'), local('Segoe UI Bold'), local('Liberation Sans Bold');
        unicode-range: U+100-10FFFF;
      }
      @font-face {
        font-family: Inter_700Bold;
        src: local('Roboto Bold'), local('Helvetica Neue Bold'), local('Segoe UI Bold'), local('Liberation Sans Bold');
        unicode-range: U+100-10FFFF;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        color-scheme: light dark;
        background: light-dark(#f2f2f7, #000);
      }
      #root {
        display: flex;
      }
      /* React Native's defaults, for `components/elements.web.tsx`. Any style overrides a layer.
         They are not positioned, which would give each a paint layer: the parent of an absolute box says `relative`. */
      @layer {
        .view,
        .text {
          box-sizing: border-box;
          margin: 0;
          padding: 0;
          border: 0 solid;
          background: none;
        }
        .view {
          display: flex;
          flex: none;
          flex-direction: column;
          align-content: flex-start;
          align-items: stretch;
          min-width: 0;
          min-height: 0;
        }
        .text {
          text-align: left;
          white-space: pre-wrap;
          overflow-wrap: break-word;
        }
        .one-line {
          max-width: 100%;
          overflow: hidden;
          white-space: nowrap;
          text-overflow: ellipsis;
        }
        .clamped {
          display: -webkit-box;
          max-width: 100%;
          overflow: clip;
          -webkit-box-orient: vertical;
          -webkit-line-clamp: 2;
        }
        button:enabled:not([aria-disabled]) {
          cursor: pointer;
          touch-action: manipulation;
        }
        @media (hover: hover) {
          .pressable:hover:not([aria-disabled]) {
            background-image: linear-gradient(#8e8e931f, #8e8e931f);
          }
        }
        [data-pressed] {
          opacity: 0.6;
        }
      }
      /* The navigator hides screens with `display: none`, which throws their layout away. This hides them and keeps it. */
      #root div[style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
      }
      /* Keeps a focused control clear of the translucent bars. */
      [tabindex],
      input {
        scroll-margin-block: 80px;
      }
      /* `SkipToFooter` shows over the header, and only while it has focus. */
      .skip {
        position: absolute;
        top: 8px;
        z-index: 3;
        align-self: center;
      }
      .skip:not(:focus-within) {
        clip-path: inset(50%);
      }
      /* A phone's text box grows with its text by itself. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
