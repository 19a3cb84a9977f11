from pydantic import Field

from stowline.schemas import ApiModel, LongText, MoneyInput


class OrderApproval(ApiModel):
    tax: MoneyInput | None = Field(default=None, description="Replaces the estimated tax")
    freight: MoneyInput | None = Field(default=None, description="Replaces the estimated freight")


class OrderClosure(ApiModel):
    reason: LongText | None = Field(default=None, description="Shown to the buyer")
