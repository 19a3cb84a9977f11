<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <link rel="icon" href="data:," />
    <title>Returning to Stowline</title>
  </head>
  <body>
    <script>
      window.opener?.postMessage(location.href, location.origin);
    </script>
  </body>
</html>
