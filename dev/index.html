<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <title>Trimspan</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./browser/page.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./browser/main.ts"></script>
  </body>
</html>
