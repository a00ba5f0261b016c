<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/vendor/icon.png" />
    <link rel="stylesheet" href="/styles/base.css" />
    <link rel="stylesheet" href="/styles/phoneScreens.css" />
    <link rel="stylesheet" href="/styles/systemUi.css" />
    <link rel="stylesheet" href="/styles/frameHost.css" />
    <link rel="stylesheet" href="/styles/panel.css" />
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
