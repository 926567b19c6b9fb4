{% extends "legal/base.html" %}
{% block title %}Account deletion{% endblock %}
{% block content %}
{% if had_account %}
<h1>Your account is deleted</h1>
<p>Everything synced to it is gone, and your devices are signed out. If you have a subscription, remember to cancel it in the App Store or Google Play.</p>
{% else %}
<h1>There was nothing to delete</h1>
<p>No Castquill account uses that address. If you sign in with another one, <a href="{% url 'request-deletion' %}">try that address</a>.</p>
{% endif %}
{% endblock %}
