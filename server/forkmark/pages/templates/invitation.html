{% extends "layout.html" %}
{% block content %}
<section class="centered">
  <div class="avatar" aria-hidden="true">{{ handle[0] | upper }}</div>
  <h1>{{ title }}</h1>
  <p class="secondary">{{ summary }}</p>
  <a class="button" href="forkmark://u/{{ handle }}">Open in Forkmark</a>
  <p class="secondary">New here? Install Forkmark, then search for <strong>@{{ handle }}</strong> under Add friend.</p>
</section>
{% endblock %}
