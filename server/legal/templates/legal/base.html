<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{% block title %}{% endblock %} · Castquill</title>
    <style>
      :root { --background: #fff; --surface: #faf7ee; --outline: #e4d9b4; --text: #11181c; --gold: #80620a; --error: #a82424; }
      @media (prefers-color-scheme: dark) {
        :root { --background: #151718; --surface: #1f2224; --outline: #3d3a2c; --text: #ecedee; --gold: #d4af37; --error: #f2938c; }
      }
      * { box-sizing: border-box; }
      body { max-width: 42rem; margin: 0 auto; padding: 16px; background: var(--background); color: var(--text); font: 1rem/1.6 system-ui, sans-serif; overflow-wrap: anywhere; }
      header, h1, h2 { font-family: Georgia, serif; line-height: 1.25; }
      header { padding: 12px 0; border-bottom: 1px solid var(--outline); color: var(--gold); letter-spacing: 0.2em; }
      h2 { margin-top: 2rem; color: var(--gold); font-size: 1.2rem; }
      a { color: var(--gold); }
      li { margin-bottom: 0.5rem; }
      form { padding: 16px; border: 1px solid var(--outline); border-radius: 12px; background: var(--surface); }
      label { display: block; margin-bottom: 4px; font-weight: 600; }
      input, button { width: 100%; min-height: 48px; padding: 0 12px; border-radius: 10px; font: inherit; }
      input { border: 1px solid var(--gold); background: var(--background); color: inherit; }
      button { margin-top: 16px; border: 0; background: #d4af37; color: #151718; font-weight: 600; cursor: pointer; }
      .errorlist { margin: 0; padding: 0; color: var(--error); list-style: none; }
      footer { display: flex; flex-wrap: wrap; gap: 0 24px; margin-top: 2.5rem; border-top: 1px solid var(--outline); }
      footer a { padding: 12px 0; }
    </style>
  </head>
  <body>
    <header>CASTQUILL</header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <a href="{% url 'terms' %}">Terms</a>
      <a href="{% url 'privacy' %}">Privacy</a>
      <a href="{% url 'request-deletion' %}">Delete your account</a>
      <a href="mailto:{{ support_email }}">Contact us</a>
    </footer>
  </body>
</html>
