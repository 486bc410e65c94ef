from lentur.schemas import ApiModel


class StudioResponse(ApiModel):
    id: str
    name: str
    timezone: str
    phone: str
    address: str


class ServiceResponse(ApiModel):
    id: str
    studio_id: str
    name: str
    unit_price: int
    active: bool
