import re
from html import escape

from shiftbell_dev.stand_ins.mail import Mail
from shiftbell_dev.stand_ins.push import JsonObject

LINK_PATTERN = re.compile(r"https?://\S+")
PAGE_HEAD = """<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<meta http-equiv="refresh" content="5">
<title>Shiftbell dev inbox</title>
<style>
  :root { color-scheme: light dark; font-family: system-ui, sans-serif }
  body { max-width: 44rem; margin: 2rem auto; padding: 0 1rem }
  article { border: 1px solid #8492a8; border-radius: 1rem; margin: 1rem 0; padding: 0 1rem }
  p { white-space: pre-wrap; overflow-wrap: anywhere }
</style>
"""


def render_entry(title: str, recipient: str, text: str) -> str:
    linked_text = LINK_PATTERN.sub(r'<a href="\g<0>">\g<0></a>', escape(text))
    return (
        f"<article><h3>{escape(title)}</h3><small>To {escape(recipient)}</small>"
        f"<p>{linked_text}</p></article>"
    )


def render_inbox_page(mails: list[Mail], pushes: list[JsonObject]) -> str:
    """Return an HTML page that lists `mails` and `pushes`, newest first."""
    mail_html = "".join(
        render_entry(mail.subject, mail.recipient, mail.text) for mail in mails[::-1]
    )
    push_html = "".join(
        render_entry(push["title"], push["to"], push["body"]) for push in pushes[::-1]
    )
    return (
        f"{PAGE_HEAD}<h1>Dev inbox</h1>"
        f"<h2>Mail</h2>{mail_html or '<p>No mail yet.</p>'}"
        f"<h2>Pushes</h2>{push_html or '<p>No pushes yet.</p>'}"
    )
