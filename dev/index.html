<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ohmstretch</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <main id="phone"></main>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
