"""Uses the console as a browser does: it reads pages and submits their forms."""

from dataclasses import dataclass

import httpx2
from bs4 import BeautifulSoup

from stowline.console.security import COOKIE_NAME
from tests.fixtures.server import create_client


def read_form_values(form):
    values = {}
    for field in form.select("input:not([type=file]), textarea, select"):
        if field.name == "select":
            value = (field.select_one("[selected]") or field.option)["value"]
        elif field.name == "textarea":
            value = field.text.removeprefix("\n")
        elif field.get("type") in ("checkbox", "radio") and not field.has_attr("checked"):
            continue
        else:
            value = field["value"]
        values.setdefault(field["name"], []).append(value)
    return values


@dataclass
class ConsolePage:
    client: httpx2.AsyncClient
    response: httpx2.Response

    @property
    def document(self):
        return BeautifulSoup(self.response.text, "html.parser")

    def list_texts(self, selector):
        return [" ".join(element.text.split()) for element in self.document.select(selector)]

    def get_text(self, selector="main"):
        return self.list_texts(selector)[0]

    def get_field_id(self, label):
        return self.document.find("label", string=label)["for"]

    def get_value(self, label):
        field = self.document.find(id=self.get_field_id(label))
        return read_form_values(field.find_parent("form"))[field["name"]][0]

    def get_error(self, label):
        return self.get_text(f"[id='{self.get_field_id(label)}-error']")

    def find_control(self, tag, label):
        controls = self.document.find_all(tag)
        return next(item for item in controls if item.get("aria-label", item.text).strip() == label)

    async def follow_link(self, label):
        url = self.response.url.join(self.find_control("a", label)["href"])
        return ConsolePage(self.client, await self.client.get(url))

    async def submit(self, button_label, *, files=None, **values):
        """Submit the button's form. `values` replace the fields of those names."""
        form = self.find_control("button", button_label).find_parent("form")
        url = self.response.url.join(form.get("action", ""))
        response = await self.client.post(url, data=read_form_values(form) | values, files=files)
        return ConsolePage(self.client, response)


async def open_console(app, path, *, user=None):
    client = create_client(app)
    client.follow_redirects = True
    if user:
        client.cookies.set(COOKIE_NAME, user.token, client.base_url.host, "/console")
    return ConsolePage(client, await client.get(f"/console{path}"))
