import json

from ritpas.core.realtime import get_user_room

END_MARKER = b"{}"


class RealtimeRecorder:
    """Reads what the server publishes on its Socket.IO channel in Redis."""

    def __init__(self, redis_client, channel):
        self._redis_client = redis_client
        self._channel = channel
        self._messages = []
        self._subscription = redis_client.pubsub()
        self._subscription.subscribe(channel)
        self._subscription.get_message(timeout=None)

    def get_payloads(self, user_id, event_name):
        self._read_messages()
        return [
            message["data"][0]
            for message in self._messages
            if message.get("room") == get_user_room(user_id) and message.get("event") == event_name
        ]

    def get_invalidated_tags(self, user_id):
        payloads = self.get_payloads(user_id, "invalidate")
        return {tag for payload in payloads for tag in payload["tags"]}

    def close(self):
        self._subscription.close()

    def _read_messages(self):
        # Redis delivers in order, so everything published earlier precedes the marker.
        self._redis_client.publish(self._channel, END_MARKER)
        for message in self._subscription.listen():
            if message["data"] == END_MARKER:
                return
            self._messages.append(json.loads(message["data"]))
