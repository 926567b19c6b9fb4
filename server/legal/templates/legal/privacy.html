{% extends "legal/base.html" %}
{% block title %}Privacy policy{% endblock %}
{% block content %}
<h1>Privacy policy</h1>
<p>Castquill is provided by {{ operator_name }}. It works without an account, and what you create reaches us only if you turn on sync. Your device's own backup to Apple or Google may include it; we can't read that backup. We show no ads, don't track you and don't sell data.</p>

<h2>What we handle, and for how long</h2>
<ul>
  <li><strong>Your email address</strong> is used to send you a code. We don't store or log it. We keep a keyed fingerprint of it, which lets us recognize the address when you enter it again.</li>
  <li><strong>Sign-ins.</strong> For each signed-in device we keep a random identifier and the day it was last used, until you sign out or 180 days pass without use.</li>
  <li><strong>Synced content:</strong> your characters, their play state, favorites, homebrew and portraits, until you delete your account. Deleted items keep an entry, so that your other devices learn of the deletion. When two devices edit the same character or homebrew, the older version is kept for 30 days. Location and camera details are removed from portraits before we store them.</li>
  <li><strong>Purchases:</strong> the store's identifier for your subscription, its plan and its dates. If you sign in, it is attached to your account. We never receive your name or payment details.</li>
  <li><strong>Your IP address</strong> reaches us with each request. To limit abuse we keep a keyed fingerprint of it for about two hours after you ask for a code or we check a purchase.</li>
  <li><strong>Crash reports</strong> hold the error, the app's version and the kind of device. They hold none of your characters or homebrew.</li>
</ul>

<h2>Who else is involved</h2>
<p>Apple or Google takes your payment and confirms your subscription to us. Sentry receives the crash reports. Our email provider delivers your code, and our hosting provider runs the servers. Data travels encrypted.</p>

<h2>Your choices</h2>
<p>You can turn off sync or sign out at any time. You can <a href="{% url 'request-deletion' %}">delete your account</a> here or in the app's Settings. To ask for a copy of your data, or about any other right you have over it, write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>

<h2>Children</h2>
<p>Accounts are not meant for children under 13. If a child has made one, you can delete it on the page above.</p>
{% endblock %}
