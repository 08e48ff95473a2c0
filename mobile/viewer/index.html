<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta http-equiv="Content-Security-Policy" content="default-src 'self'; img-src 'self' data:" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wayprint</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="viewer.css" />
  </head>
  <body>
    <div class="stage" role="main"></div>
    <div class="progress"></div>
    <button class="toggle" type="button">
      <span class="toggle-icon"></span>
      <span class="toggle-label">Pause</span>
      <span class="toggle-hint" aria-hidden="true">OK, space or click</span>
    </button>

    <div class="notice notice-loading" role="status">
      <div class="notice-text">
        <p class="overline">wayprint</p>
        <h1 class="heading">Getting the show ready<span class="heading-suffix">.</span></h1>
      </div>
    </div>
    <div class="notice notice-ended" role="alert" hidden>
      <div class="notice-text">
        <p class="overline">wayprint</p>
        <h1 class="heading">The show has ended<span class="heading-suffix">.</span></h1>
        <p class="caption">To keep watching, open Show on TV on the phone, on this Wi-Fi.</p>
      </div>
    </div>

    <!-- Old TV browsers have no template element. -->
    <div class="template" hidden>
      <div class="slide">
        <div class="backdrop"></div>
        <div class="media"></div>
        <div class="scrim">
          <div class="text">
            <p class="overline"></p>
            <h1 class="heading" dir="auto">
              <span class="heading-text"></span><span class="heading-suffix"></span>
            </h1>
            <p class="caption" dir="auto"></p>
          </div>
        </div>
        <div class="sketch">
          <img class="sketch-image" alt="The route" />
          <div class="marker"></div>
        </div>
      </div>
    </div>
    <script src="viewer.js"></script>
  </body>
</html>
