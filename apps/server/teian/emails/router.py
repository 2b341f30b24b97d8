from uuid import UUID

from fastapi import APIRouter, Response

from teian.action_items import schemas
from teian.action_items.responses import build_action_item_response
from teian.action_items.service import get_action_item
from teian.emails.models import EmailJob
from teian.emails.queue import requeue_failed_email_job
from teian.emails.reminders import enqueue_requested_reminders
from teian.errors import NotFoundError
from teian.sync.dependencies import OwnerTransaction

router = APIRouter(tags=["emails"])


@router.post("/email-jobs/{email_job_id}/resend", response_model=schemas.ActionItem)
def resend_email(email_job_id: UUID, transaction: OwnerTransaction) -> Response:
    """Requeue a failed job. A job that is queued or sent stays as it is."""
    with transaction as write:
        job = write.session.get(EmailJob, email_job_id)
        if job is None or job.action_item.owner_id != write.owner_id:
            raise NotFoundError("EmailJob", email_job_id)
        if not write.is_replay:
            action_item = get_action_item(write, job.action_item_id)
            requeue_failed_email_job(write.session, job)
            action_item.revision = write.revision
        return build_action_item_response(write.session, write.owner_id, job.action_item_id)


@router.post("/action-items/{action_item_id}/reminders", response_model=schemas.ActionItem)
def send_reminder(action_item_id: UUID, transaction: OwnerTransaction) -> Response:
    """Remind the assignees who have not finished, at most once in 24 hours."""
    with transaction as write:
        if not write.is_replay:
            action_item = get_action_item(write, action_item_id)
            enqueue_requested_reminders(write.session, action_item)
            action_item.revision = write.revision
        return build_action_item_response(write.session, write.owner_id, action_item_id)
