import io
import json
import zipfile
from pathlib import Path

from forkmark.imports.jobs import process_import

SAMPLES_DIRECTORY = Path(__file__).parent / "samples"
SAMPLE_NAMES = sorted(path.name for path in SAMPLES_DIRECTORY.iterdir())


def read_sample(name):
    return (SAMPLES_DIRECTORY / name).read_bytes()


def create_archive(members, compression=zipfile.ZIP_DEFLATED):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", compression) as archive:
        for name, content in members.items():
            archive.writestr(name, content)
    return output.getvalue()


def create_numbered_csv(row_count, header="Name"):
    return "\n".join([header, *(f"Zyx stall {number}" for number in range(row_count))])


def create_long_text(length):
    """Distinct words of nine characters and a space, with no space at the end."""
    return " ".join(f"word{number:05}" for number in range(length // 10))


def create_review_json(name, **properties):
    feature = {"properties": {"location": {"name": name}, **properties}}
    return json.dumps({"features": [feature]})


def get_place_names(review):
    return [item["place"] and item["place"]["name"] for item in review["items"]]


class Importer:
    """Imports files as `user`, and runs the worker's job in the test's process."""

    def __init__(self, factory, user):
        self.context = {"resources": factory.resources}
        self.user = user

    async def upload_file(self, content, name="places.csv"):
        content = content.encode() if isinstance(content, str) else content
        return await self.user.post("/imports", files={"file": (name, content)})

    async def get_review(self, import_id):
        return (await self.user.get(f"/imports/{import_id}")).raise_for_status().json()

    async def review_file(self, content, name="places.csv"):
        import_id = (await self.upload_file(content, name)).raise_for_status().json()["id"]
        await process_import(self.context, import_id)
        return await self.get_review(import_id)

    async def review_sample(self, name):
        return await self.review_file(read_sample(name), name)

    async def confirm_items(self, review, items=None):
        """Confirm `items`, or else all, each with its match or its first candidate."""
        rows = []
        for item in review["items"] if items is None else items:
            place = item["place"] or next(iter(item["candidates"]), None)
            rows.append({"index": item["index"], "place_id": place and place["id"]})
        return await self.user.post(f"/imports/{review['id']}/confirm", json={"rows": rows})

    async def import_file(self, content, name="places.csv"):
        response = await self.confirm_items(await self.review_file(content, name))
        return response.raise_for_status().json()

    async def import_sample(self, name):
        return await self.import_file(read_sample(name), name)

    async def get_saves_by_name(self):
        return {save["place"]["name"]: save for save in await self.user.list_items("/saved-places")}

    async def read_texts(self, name):
        """The text of the saved place `name`, in the order in which an import fills its fields."""
        save = (await self.get_saves_by_name())[name]
        texts = [*(visit["note"] for visit in save["visits"]), save["note"], save["source_note"]]
        texts += [item["text"] for item in await self.user.list_items("/replaced-texts")]
        return " ".join(text.strip() for text in texts if text)

    async def read_account(self):
        return [await self.user.list_items(path) for path in ("/saved-places", "/lists", "/tags")]
