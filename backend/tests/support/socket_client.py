import json

import websocket

from tests.support.concurrency import WAIT_TIMEOUT_SECONDS

PING_PACKET, PONG_PACKET, CONNECT_PACKET = "2", "3", "40"


class SocketClient:
    """A blocking Socket.IO client. Like React Native, it sends the server's URL as its origin."""

    def __init__(self, server_url, token, origin=None):
        self.connection = websocket.create_connection(
            f"{server_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket",
            origin=origin or server_url,
            timeout=WAIT_TIMEOUT_SECONDS,
        )
        self.receive_packet()
        self.connection.send(CONNECT_PACKET + json.dumps({"token": token}))
        assert self.receive_packet().startswith(CONNECT_PACKET)

    def receive_packet(self):
        packet = self.connection.recv()
        if packet == PING_PACKET:
            self.connection.send(PONG_PACKET)
            return self.connection.recv()
        return packet

    def close(self):
        self.connection.close(timeout=0.1)
