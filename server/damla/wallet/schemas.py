from damla.core.schemas import ApiModel


class GooglePassResponse(ApiModel):
    jwt: str
