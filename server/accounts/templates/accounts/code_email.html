<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Your Castquill code</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #ffffff; color: #11181c; font: 16px/25px -apple-system, 'Segoe UI', Roboto, sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 440px; background: #faf7ee; border: 1px solid #e4d9b4; border-radius: 12px">
      <tr>
        <td align="center" style="padding: 20px; background: #151718; border-radius: 11px 11px 0 0; color: #d4af37; font: 22px/28px Georgia, serif; letter-spacing: 4px">CASTQUILL</td>
      </tr>
      <tr>
        <td align="center" style="padding: 28px 24px">
          <p style="margin: 0">Your code is</p>
          <p style="margin: 8px 0 16px; font-size: 38px; line-height: 46px; font-weight: 700; letter-spacing: 8px">{{ code }}</p>
          <p style="margin: 0">Enter it within {{ lifetime_minutes }} minutes. It works once, and we will never ask you to share it.</p>
          <p style="margin: 20px 0 0; color: #5f676d; font-size: 14px">If you didn't ask for a code, you can ignore this email.</p>
        </td>
      </tr>
    </table>
  </body>
</html>
