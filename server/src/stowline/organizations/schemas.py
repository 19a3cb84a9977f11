from pydantic import BaseModel

from stowline.schemas import ShortText
from stowline.users.schemas import EmailAddress


class NewOrganization(BaseModel):
    name: ShortText
    admin_email: EmailAddress
    admin_name: ShortText
