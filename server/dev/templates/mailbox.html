<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Lentur dev mailbox</title>
  <style>
    body { display: grid; grid-template-columns: minmax(160px, 340px) 1fr; height: 100vh; margin: 0; color: #111; font: 14px/20px system-ui, sans-serif; }
    nav { overflow-y: auto; border-right: 1px solid #e4e4e4; }
    h1 { margin: 0; padding: 20px; background: #111; color: #fff; font-size: 16px; }
    nav a { display: block; padding: 12px 20px; border-bottom: 1px solid #e4e4e4; color: inherit; text-decoration: none; }
    nav a[aria-current] { background: #f0f0f0; box-shadow: inset 3px 0 #b5451f; }
    small { display: block; color: #666; }
    main { display: flex; flex-direction: column; min-width: 0; }
    header, main > p { padding: 12px 20px; }
    pre { white-space: pre-wrap; }
    iframe { flex: 1; border: 0; }
  </style>
</head>
<body>
  <nav>
    <h1>Dev mailbox</h1>
    {% for message in messages %}
    <a href="?selected={{ message.id }}" {% if message is sameas current %}aria-current="true"{% endif %}>
      {{ message.subject }} <small>{{ message.to }}</small>
    </a>
    {% endfor %}
  </nav>
  <main>
    {% if current %}
    <header>
      <strong>{{ current.subject }}</strong> <small>To {{ current.to }}</small>
      {% for filename, url in current.attachments.items() %}
      <a href="{{ url }}" download="{{ filename }}">{{ filename }}</a>
      {% endfor %}
      <details><summary>Text part</summary><pre>{{ current.text }}</pre></details>
    </header>
    <iframe title="Email" srcdoc="<base target='_blank'>{{ current.html }}"></iframe>
    {% else %}
    <p>No mail yet. Book a class, then reload this page.</p>
    {% endif %}
  </main>
</body>
</html>
