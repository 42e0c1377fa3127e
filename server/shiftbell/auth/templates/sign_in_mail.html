<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 24px; background: #f1f5f9; color: #0f172a; font: 16px/1.5 system-ui, sans-serif">
    <div style="max-width: 420px; margin: auto; padding: 32px; border-radius: 16px; background: #ffffff; text-align: center">
      <h1 style="margin: 0; font-size: 20px">Your Shiftbell code</h1>
      <p style="margin: 16px 0; font-size: 36px; font-weight: 700; letter-spacing: 6px">$code</p>
      <p>Type it in the app, or tap below on your phone or tablet.</p>
      <a href="$link" style="display: block; padding: 14px; border-radius: 12px; background: #4f46e5; color: #ffffff; font-weight: 600; text-decoration: none">$link_label</a>
      <p style="margin: 24px 0 0; color: #475569; font-size: 14px">
        It works once, for 10 minutes. Never share it. If you didn't ask for it, you can ignore this email.
      </p>
    </div>
  </body>
</html>
