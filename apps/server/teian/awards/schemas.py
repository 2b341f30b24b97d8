from datetime import datetime

from teian.awards.models import AwardCode
from teian.schemas import ApiSchema


class Award(ApiSchema):
    code: AwardCode
    earned_at: datetime | None
    progress: int
    threshold: int
