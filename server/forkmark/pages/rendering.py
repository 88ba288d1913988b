"""The HTML pages behind shared links. Each template extends `layout.html`."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from forkmark.resources import ResourcesDep

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; frame-ancestors 'none'"
    ),
    # A page's URL may hold a share token, which must not outlive its revocation or reach others.
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
    "X-Content-Type-Options": "nosniff",
}

_ENVIRONMENT = Environment(
    loader=PackageLoader("forkmark.pages"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_page(
    template_name: str, *, title: str, summary: str, status_code: int = 200, **context: object
) -> HTMLResponse:
    """`title` and `summary` are also what messengers show in a link's preview."""
    html = _ENVIRONMENT.get_template(template_name).render(title=title, summary=summary, **context)
    return HTMLResponse(html, status_code, PAGE_HEADERS)


def render_not_found_page(title: str, summary: str) -> HTMLResponse:
    return render_page("not_found.html", title=title, summary=summary, status_code=404)


async def get_public_url(request: Request, resources: ResourcesDep) -> str:
    """The origin of shared links, without a trailing slash."""
    return str(resources.settings.public_url or request.base_url).rstrip("/")


PublicUrl = Annotated[str, Depends(get_public_url)]
