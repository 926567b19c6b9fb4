{% extends "legal/base.html" %}
{% block title %}Terms of use{% endblock %}
{% block content %}
<h1>Terms of use</h1>
<p>Castquill is provided by {{ operator_name }}. By using the app you agree to these terms, and to those of the store you got it from.</p>

<h2>The app</h2>
<p>You may use Castquill on your own devices. Browsing spells and rules, and building and playing one character, are free. Castquill is unofficial: it is not affiliated with or endorsed by the publisher of the game. Its rules text is used under a public license, credited in the app's Settings.</p>

<h2>Subscriptions</h2>
<ul>
  <li>A monthly or yearly subscription adds more characters, homebrew and sync. The price is shown before you buy.</li>
  <li>The App Store or Google Play takes the payment, and renews the subscription automatically until you cancel it there. To avoid the next charge, cancel at least 24 hours before it renews.</li>
  <li>Refunds follow your store's policy. Deleting the app or your account does not cancel a subscription.</li>
  <li>A subscription enables sync for one account at a time.</li>
  <li>If it ends, nothing is deleted. Sync pauses, and extra characters become read-only until you subscribe again.</li>
</ul>

<h2>What you create</h2>
<p>Your characters, homebrew and portraits stay yours. You allow us to store them and deliver them to your devices, and nothing else. Upload only what you have the right to use.</p>

<h2>Fair use</h2>
<p>Don't use the service to store unlawful material, to reach another person's account or to disrupt it for others. We may close an account that does. An account holds up to 20,000 synced items and 500 portraits.</p>

<h2>No guarantee</h2>
<p>We work to keep Castquill correct and available, but provide it as it is. As far as the law allows, our liability is limited to what you paid in the last twelve months. Nothing here limits your rights as a consumer.</p>

<h2>Changes and contact</h2>
<p>Changes to these terms are published on this page. Questions go to <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
{% endblock %}
