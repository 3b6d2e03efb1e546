<!doctype html>
<html lang="en-GB">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Stakeboat</title>
        <link rel="icon" href="data:," />
        <style>
            html,
            body,
            #root {
                display: flex;
                flex: 1;
                height: 100%;
                margin: 0;
                overflow: hidden;
            }
            * {
                scrollbar-width: none;
            }
            /* Inter in place of the phone's font, so that pictures are the same on every machine. */
            :not([style*='Ionicons']) {
                font-family: 'Inter Variable', sans-serif !important;
                text-rendering: geometricPrecision;
            }
            [dir],
            input,
            textarea {
                letter-spacing: -0.012em;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
        <script type="module" src="./app.js"></script>
    </body>
</html>
