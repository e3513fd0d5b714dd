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
        /* Korean wraps between words, as it does on the phones. */
        word-break: keep-all;
      }
      #root {
        display: flex;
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
