<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Rousewell preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone draws no focus ring around a text field. */
      input,
      textarea {
        outline: none;
      }

      /* Inter, where installed, stands in for the phone's font under the names that React Native and Paper request. */
      @font-face {
        font-family: 'Segoe UI';
        font-weight: 400;
        src: local('Inter-Regular');
      }
      @font-face {
        font-family: 'Segoe UI';
        font-weight: 500;
        src: local('Inter-Medium');
      }
      @font-face {
        font-family: 'Segoe UI';
        font-weight: 600;
        src: local('Inter-SemiBold');
      }
      @font-face {
        font-family: 'Segoe UI';
        font-weight: 700;
        src: local('Inter-Bold');
      }
      @font-face {
        font-family: 'Roboto';
        font-weight: 400;
        src: local('Inter-Regular');
      }
      @font-face {
        font-family: 'Roboto';
        font-weight: 500;
        src: local('Inter-Medium');
      }
      @font-face {
        font-family: 'Roboto';
        font-weight: 600;
        src: local('Inter-SemiBold');
      }
      @font-face {
        font-family: 'Roboto';
        font-weight: 700;
        src: local('Inter-Bold');
      }
      [style*='system-ui'] {
        font-family: 'Segoe UI', system-ui !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
