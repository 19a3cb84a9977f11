"""Prints the OpenAPI document: `python -m stowline.openapi`."""

import json
from typing import Any

from pydantic import BaseModel
from pydantic.json_schema import models_json_schema

from stowline.api import create_api
from stowline.auth.schemas import WrongCodeDetails
from stowline.cart.schemas import CartConflictDetails
from stowline.errors import RetryDetails
from stowline.live.events import AuthenticateFrame, LiveEvent
from stowline.media.schemas import MissingMediaDetails
from stowline.orders.schemas import OrderRejectionDetails
from stowline.shipments.schemas import ReceiptRejectionDetails

# Socket frames and error details, which no route's signature names.
ADDITIONAL_SCHEMAS: list[type[BaseModel]] = [
    AuthenticateFrame,
    CartConflictDetails,
    LiveEvent,
    MissingMediaDetails,
    OrderRejectionDetails,
    ReceiptRejectionDetails,
    RetryDetails,
    WrongCodeDetails,
]


def create_openapi_document() -> dict[str, Any]:
    document = create_api().openapi()
    _, definitions = models_json_schema(
        [(model, "serialization") for model in ADDITIONAL_SCHEMAS],
        ref_template="#/components/schemas/{model}",
    )
    schemas = definitions["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


if __name__ == "__main__":
    print(json.dumps(create_openapi_document(), indent=2))
