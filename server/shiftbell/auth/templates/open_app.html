<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Sign in to Shiftbell</title>
    <style>
      body { display: grid; place-items: center; min-height: 100vh; margin: 0; background: #1e1b4b; font: 16px/1.5 system-ui, sans-serif; }
      main { max-width: 340px; margin: 24px; padding: 32px 24px; border-radius: 24px; background: #ffffff; color: #0f172a; text-align: center; }
      h1 { margin: 0 0 24px; font-size: 24px; }
      a { display: block; padding: 14px; border-radius: 12px; background: #4f46e5; color: #ffffff; font-weight: 600; text-decoration: none; }
      p { margin: 24px 0 0; color: #475569; font-size: 14px; }
    </style>
  </head>
  <body>
    <main>
      <h1>Sign in to Shiftbell</h1>
      <a id="open-app" href="shiftbell://magic">Open the app</a>
      <p>Is Shiftbell on another device? Type the 6-digit code from the email there instead.</p>
    </main>
    <script>
      document.getElementById('open-app').href += '?' + new URLSearchParams(location.hash.slice(1));
    </script>
  </body>
</html>
