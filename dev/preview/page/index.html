<!doctype html>
<html lang="en-GB">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Stakeboat demo</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="./frame.css" />
    </head>
    <body>
        <iframe title="The Stakeboat app"></iframe>
        <form>
            <h1>Stakeboat</h1>
            <p>The real app against the real server, with a demo club that is made afresh each run.</p>
            <fieldset id="people">
                <legend>Whose phone</legend>
                <label
                    ><input type="radio" name="person" value="nobody" /><b>Start at Sign-in</b><small id="login"></small
                ></label>
            </fieldset>
            <fieldset>
                <legend>Signal</legend>
                <label><input type="radio" name="signal" value="on" /><b>Online</b></label>
                <label><input type="radio" name="signal" value="off" /><b>No signal</b></label>
            </fieldset>
            <fieldset>
                <legend>Appearance</legend>
                <label><input type="radio" name="scheme" value="light" /><b>Light</b></label>
                <label><input type="radio" name="scheme" value="dark" /><b>Dark</b></label>
            </fieldset>
            <fieldset>
                <legend>Text size</legend>
                <label><input type="radio" name="text" value="1" /><b>Usual</b></label>
                <label><input type="radio" name="text" value="1.3" /><b>130%</b></label>
            </fieldset>
            <nav><button type="button">Restart the app</button></nav>
        </form>
        <script type="module" src="./frame.js"></script>
    </body>
</html>
