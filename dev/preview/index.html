<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Stowline</title>
  </head>
  <body>
    <div id="root"></div>
    <div id="launch-screen">
      <p id="second-tab-notice" hidden>
        <strong>Stowline is open in another tab</strong>
        A browser is one device. Close the other tab to continue here, or use a private window as a
        teammate's device.
      </p>
    </div>
    <div id="tools"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
