"""Serves the mail and push stand-ins on loopback, and prints what they receive."""

import argparse
import asyncio
import socket
from contextlib import suppress

import uvicorn
from fastapi import FastAPI
from fastapi.responses import HTMLResponse

from shiftbell_dev.stand_ins.inbox_page import render_inbox_page
from shiftbell_dev.stand_ins.mail import Mail, start_mail_server
from shiftbell_dev.stand_ins.push import JsonObject, PushStandIn

LOOPBACK_HOST = "127.0.0.1"


def print_push(message: JsonObject) -> None:
    print(f"Push to {message['to']}: {message['title']}: {message['body']}")


async def serve_stand_ins(*, smtp_port: int, http_port: int) -> None:
    mails: list[Mail] = []
    push = PushStandIn(on_message=print_push)
    app = FastAPI(openapi_url=None)
    app.mount("/push", push.create_app())

    @app.get("/")
    async def get_inbox_page() -> HTMLResponse:
        return HTMLResponse(render_inbox_page(mails, push.messages))

    def receive_mail(mail: Mail) -> None:
        mails.append(mail)
        print(f"\nMail to {mail.recipient}: {mail.subject}\n\n{mail.text}")

    config = uvicorn.Config(app, host=LOOPBACK_HOST, port=http_port, log_level="warning")
    smtp_socket = socket.create_server((LOOPBACK_HOST, smtp_port))
    async with await start_mail_server(smtp_socket, receive_mail):
        await uvicorn.Server(config).serve()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--smtp-port", type=int, required=True)
    parser.add_argument("--http-port", type=int, required=True)
    arguments = parser.parse_args()
    with suppress(KeyboardInterrupt):
        asyncio.run(serve_stand_ins(smtp_port=arguments.smtp_port, http_port=arguments.http_port))


if __name__ == "__main__":
    main()
