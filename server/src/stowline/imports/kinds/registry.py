from enum import StrEnum
from typing import Any

from stowline.imports.kinds.base import Importer
from stowline.imports.kinds.products import ProductImporter
from stowline.imports.kinds.sites import SiteImporter
from stowline.imports.kinds.storage_units import StorageUnitImporter
from stowline.imports.kinds.users import UserImporter


class ImportKind(StrEnum):
    """In the order in which a new organization imports them."""

    SITES = "sites"
    USERS = "users"
    PRODUCTS = "products"
    STORAGE_UNITS = "storage-units"


IMPORTERS: dict[ImportKind, type[Importer[Any]]] = {
    ImportKind.SITES: SiteImporter,
    ImportKind.USERS: UserImporter,
    ImportKind.PRODUCTS: ProductImporter,
    ImportKind.STORAGE_UNITS: StorageUnitImporter,
}
