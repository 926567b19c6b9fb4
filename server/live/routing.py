from django.urls import path

from live.consumers import LiveUpdateConsumer

websocket_urlpatterns = [path("sync/live", LiveUpdateConsumer.as_asgi())]
