{% extends "layout.html" %}
{% block content %}
<h1 dir="auto">{{ title }}</h1>
{% if description %}
<p class="description" dir="auto">{{ description }}</p>
{% endif %}
<p class="secondary">{{ summary }}</p>
<a class="button" href="{{ app_url }}">Open in Forkmark</a>
{% if places %}
<ol class="cards">
  {% for place in places %}
  <li class="card">
    <span class="tile" aria-hidden="true">{{ loop.index }}</span>
    <div>
      <h2 dir="auto">{{ place.name }}</h2>
      <p class="secondary">{{ place.details }}</p>
      <p class="secondary">{{ place.address }}</p>
    </div>
    {% if place.directions_url %}
    <a class="chip" href="{{ place.directions_url }}" aria-label="Directions to {{ place.name }}">Directions</a>
    {% endif %}
  </li>
  {% endfor %}
</ol>
{% else %}
<p class="centered secondary">No places yet. Check back soon.</p>
{% endif %}
{% endblock %}
{% block footer %}
Place data from <a href="https://www.openstreetmap.org/copyright">OpenStreetMap</a> contributors, Overture Maps and GeoNames.
{% endblock %}
