<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f8fafc;
        font-family:
          -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
        /* Korean wraps between words, as it does on the phones. */
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
      /* The base rules of View, PressArea and BareText. `:where` lets their own styles win. */
      :where(.box) {
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-items: stretch;
        align-content: flex-start;
        position: relative;
        box-sizing: border-box;
        border: 0 solid;
      }
      :where(div.box) {
        min-width: 0;
        min-height: 0;
        z-index: 0;
      }
      :where(button) {
        margin: 0;
        padding: 0;
        background: none;
        font: inherit;
        text-align: start;
        touch-action: manipulation;
      }
      :where(button:not([aria-disabled])) {
        cursor: pointer;
      }
      button:active:not([aria-disabled]) {
        opacity: 0.6;
      }
      :where(.text) {
        box-sizing: border-box;
        margin: 0;
        border: 0 solid;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      :where(.line, .lines) {
        max-width: 100%;
        overflow: hidden;
        text-overflow: ellipsis;
      }
      :where(.line) {
        white-space: nowrap;
      }
      :where(.lines) {
        display: -webkit-box;
        -webkit-box-orient: vertical;
      }
      /* A sheet that has saved is then hidden without being painted again. */
      [aria-modal] {
        will-change: opacity;
      }
    </style>
  </head>
  <body>
    <noscript
      >Chagok needs JavaScript.
      <span lang="ko">차곡을 쓰려면 JavaScript를 켜 주세요.</span></noscript
    >
    <div id="root"></div>
  </body>
</html>
