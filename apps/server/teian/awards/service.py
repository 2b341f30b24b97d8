from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from teian.awards import schemas
from teian.awards.models import Award, AwardCode, AwardMetric, AwardProgress
from teian.clock import get_current_time


@dataclass(frozen=True)
class AwardRule:
    code: AwardCode
    metric: AwardMetric
    threshold: int


AWARD_RULES = (
    AwardRule(AwardCode.FIRST_REPORT, AwardMetric.COMPLETED_REPORT_COUNT, 1),
    AwardRule(AwardCode.FIVE_REPORTS, AwardMetric.COMPLETED_REPORT_COUNT, 5),
    AwardRule(AwardCode.FIRST_DONE, AwardMetric.DONE_ACTION_ITEM_COUNT, 1),
    AwardRule(AwardCode.TEN_DONE, AwardMetric.DONE_ACTION_ITEM_COUNT, 10),
    AwardRule(AwardCode.QUIZ_PASS, AwardMetric.BEST_QUIZ_SCORE, 7),
    AwardRule(AwardCode.QUIZ_PERFECT, AwardMetric.BEST_QUIZ_SCORE, 10),
)


def record_completed_report(session: Session, user_id: UUID) -> None:
    """Call once for each report, when its status changes to complete."""
    increment_count(session, user_id, AwardMetric.COMPLETED_REPORT_COUNT)


def record_done_action_item(session: Session, user_id: UUID) -> None:
    """Call once for each action item, when its status changes to done."""
    increment_count(session, user_id, AwardMetric.DONE_ACTION_ITEM_COUNT)


def record_quiz_score(session: Session, user_id: UUID, score: int) -> None:
    metric = AwardMetric.BEST_QUIZ_SCORE
    upsert_progress(session, user_id, metric, score, func.greatest(AwardProgress.value, score))
    rules = [rule for rule in AWARD_RULES if rule.metric == metric and rule.threshold <= score]
    grant_earned_awards(session, user_id, rules)


def increment_count(session: Session, user_id: UUID, metric: AwardMetric) -> None:
    count = upsert_progress(session, user_id, metric, 1, AwardProgress.value + 1)
    rules = [rule for rule in AWARD_RULES if rule.metric == metric and rule.threshold == count]
    grant_earned_awards(session, user_id, rules)


def upsert_progress(
    session: Session,
    user_id: UUID,
    metric: AwardMetric,
    initial_value: int,
    updated_value: ColumnElement[int],
) -> int:
    return session.scalars(
        insert(AwardProgress)
        .values(user_id=user_id, metric=metric, value=initial_value)
        .on_conflict_do_update(
            index_elements=[AwardProgress.user_id, AwardProgress.metric],
            set_={"value": updated_value},
        )
        .returning(AwardProgress.value)
    ).one()


def grant_earned_awards(session: Session, user_id: UUID, rules: list[AwardRule]) -> None:
    """Insert the awards of `rules`. An award that exists keeps its `earned_at`."""
    for rule in rules:
        session.execute(
            insert(Award)
            .values(user_id=user_id, code=rule.code, earned_at=get_current_time())
            .on_conflict_do_nothing()
        )


def list_awards(session: Session, user_id: UUID) -> list[schemas.Award]:
    earned_times = {
        award.code: award.earned_at
        for award in session.scalars(select(Award).where(Award.user_id == user_id))
    }
    metric_values = {
        progress.metric: progress.value
        for progress in session.scalars(
            select(AwardProgress).where(AwardProgress.user_id == user_id)
        )
    }
    return [
        schemas.Award(
            code=rule.code,
            earned_at=earned_times.get(rule.code),
            progress=min(metric_values.get(rule.metric, 0), rule.threshold),
            threshold=rule.threshold,
        )
        for rule in AWARD_RULES
    ]
