{% extends "legal/base.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<h1>Delete your account</h1>
<p>Enter the address you sign in with, and we'll send a code to confirm it's you. You can also delete your account in the app's Settings.</p>
<form method="post" action="{% url 'request-deletion' %}">
  {% csrf_token %}
  {{ form }}
  <button>Email me a code</button>
</form>

<h2>What is deleted</h2>
<p>Your account, its sign-ins, and every synced character, play state, favorite, homebrew and portrait. This can't be undone. Copies in our backups expire within 30 days.</p>

<h2>What stays</h2>
<ul>
  <li>Everything on your devices.</li>
  <li>Your subscription, until you cancel it in the App Store or Google Play. We keep its store identifier, plan and dates, no longer attached to any account.</li>
</ul>
{% endblock %}
