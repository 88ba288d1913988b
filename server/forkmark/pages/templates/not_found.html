{% extends "layout.html" %}
{% block content %}
<section class="centered">
  <div class="avatar" aria-hidden="true">?</div>
  <h1>{{ title }}</h1>
  <p class="secondary">{{ summary }}</p>
</section>
{% endblock %}
