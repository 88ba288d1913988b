"""A local HTTP/2 server that answers as Apple documents that APNs does."""

import asyncio
import json
from contextlib import asynccontextmanager
from dataclasses import dataclass

from h2.config import H2Configuration
from h2.connection import H2Connection
from h2.events import DataReceived, RequestReceived, StreamEnded
from joserfc.jwk import ECKey


@dataclass
class ApnsRequest:
    headers: dict
    body: bytes = b""

    @property
    def token(self):
        return self.headers[":path"].removeprefix("/3/device/")

    @property
    def payload(self):
        return json.loads(self.body)


class ApnsServer:
    def __init__(self):
        self.developer_key = ECKey.generate_key("P-256")
        self.requests = []
        # The status and reason with which to refuse a device token. None closes the connection.
        self.refusals = {}

    @asynccontextmanager
    async def serve(self):
        """Listen on a free loopback port, and yield the URL."""
        transports = []
        listener = await asyncio.get_running_loop().create_server(
            lambda: ApnsProtocol(self, transports), "127.0.0.1", 0
        )
        try:
            yield f"http://127.0.0.1:{listener.sockets[0].getsockname()[1]}"
        finally:
            listener.close()
            for transport in transports:
                transport.close()

    def list_requests(self, token):
        return [request for request in self.requests if request.token == token]


class ApnsProtocol(asyncio.Protocol):
    def __init__(self, server, transports):
        self.server = server
        self.transports = transports
        self.connection = H2Connection(H2Configuration(client_side=False, header_encoding="utf-8"))
        self.open_requests = {}

    def connection_made(self, transport):
        self.transport = transport
        self.transports.append(transport)
        self.connection.initiate_connection()

    def data_received(self, data):
        for event in self.connection.receive_data(data):
            if isinstance(event, RequestReceived):
                self.open_requests[event.stream_id] = ApnsRequest(dict(event.headers))
            elif isinstance(event, DataReceived):
                self.open_requests[event.stream_id].body += event.data
                self.connection.acknowledge_received_data(len(event.data), event.stream_id)
            elif isinstance(event, StreamEnded):
                self.answer_request(event.stream_id)
        self.transport.write(self.connection.data_to_send())

    def answer_request(self, stream_id):
        request = self.open_requests.pop(stream_id)
        self.server.requests.append(request)
        answer = self.server.refusals.get(request.token, (200, None))
        if answer is None:
            self.transport.abort()
            return
        status, reason = answer
        body = json.dumps({"reason": reason}).encode() if reason else b""
        self.connection.send_headers(stream_id, [(":status", str(status))])
        self.connection.send_data(stream_id, body, end_stream=True)
