<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
  <meta name="color-scheme" content="light dark">
  <title>{{ title }} · Forkmark</title>
  <meta name="description" content="{{ summary }}">
  <meta property="og:type" content="website">
  <meta property="og:site_name" content="Forkmark">
  <meta property="og:title" content="{{ title }}">
  <meta property="og:description" content="{{ summary }}">
  <style>{% include "styles.css" %}</style>
</head>
<body>
  <header class="brand">
    <svg viewBox="0 0 64 64" aria-hidden="true">
      <rect width="64" height="64" rx="15" fill="#0F7B45"/>
      <path fill="#FFFFFF" d="M19 14.8a2.8 2.8 0 0 1 5.6 0V26a2.3 2.3 0 0 0 4.6 0V14.8a2.8 2.8 0 0 1 5.6 0V26a2.3 2.3 0 0 0 4.6 0V14.8a2.8 2.8 0 0 1 5.6 0v35.6a1.6 1.6 0 0 1-2.5 1.3L32 44.5l-10.5 7.2a1.6 1.6 0 0 1-2.5-1.3z"/>
    </svg>
    Forkmark
  </header>
  <main>{% block content %}{% endblock %}</main>
  <footer>{% block footer %}Save the tips, rate the meals, and see where your friends eat.{% endblock %}</footer>
</body>
</html>
