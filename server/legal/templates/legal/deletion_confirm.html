{% extends "legal/base.html" %}
{% block title %}Confirm deletion{% endblock %}
{% block content %}
<h1>Check your email</h1>
<p>We sent a code to <strong>{{ form.email.value }}</strong>. Entering it deletes your account and everything synced to it, for good.</p>
<form method="post" action="{% url 'confirm-deletion' %}">
  {% csrf_token %}
  {{ form }}
  <button>Delete my account</button>
</form>
<p><a href="{% url 'request-deletion' %}">Ask for a new code</a></p>
{% endblock %}
