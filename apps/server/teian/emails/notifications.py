"""The content of the emails about action items."""

from dataclasses import asdict, dataclass

from teian.emails.messages import OutgoingEmail
from teian.emails.models import EmailJob, EmailKind
from teian.links.service import build_assignee_url
from teian.settings import Settings


@dataclass(frozen=True)
class Wording:
    subject_prefix: str
    headline: str
    instruction: str
    reply_hint: str


def get_wording(kind: EmailKind, owner_name: str, assignee_name: str) -> Wording:
    question_hint = f"Questions? Reply to this email to reach {owner_name}."
    match kind:
        case EmailKind.ASSIGNED:
            return Wording(
                subject_prefix=f"{owner_name} assigned you",
                headline=f"{owner_name} has an action item for you",
                instruction=f"Please let {owner_name} know that this reached you: open it and "
                "tap “I've got it”. When you're done, tap “Work finished” on the same page.",
                reply_hint=f"You can also just reply to this email. It goes to {owner_name}.",
            )
        case EmailKind.SENT_BACK:
            return Wording(
                subject_prefix=f"{owner_name} sent back",
                headline=f"{owner_name} sent this back to you",
                instruction="Once that is taken care of, open the item and tap “Work finished”.",
                reply_hint=question_hint,
            )
        case EmailKind.REMINDER:
            return Wording(
                subject_prefix=f"Reminder from {owner_name}",
                headline=f"A reminder from {owner_name}",
                instruction="This is still on your list. "
                "When you're done, open it and tap “Work finished”.",
                reply_hint=f"Need more time or help? Reply to this email to reach {owner_name}.",
            )
        case EmailKind.WORK_FINISHED:
            return Wording(
                subject_prefix=f"{assignee_name} finished",
                headline=f"{assignee_name} finished the work",
                instruction="Open your board in Teian to review it. The card stays where it is "
                "until you move it on, or send it back with a comment.",
                reply_hint=f"Reply to this email to reach {assignee_name}.",
            )


def compose_job_email(settings: Settings, job: EmailJob) -> OutgoingEmail:
    """Describe the item as it is now, so that a retry carries the owner's latest edits."""
    item, assignment, owner = job.action_item, job.assignment, job.action_item.owner
    wording = get_wording(job.kind, owner.display_name, assignment.name or assignment.email)
    if job.kind == EmailKind.WORK_FINISHED:
        reply_to, link_url = assignment.email, None
        footer = "You get this email because you assigned this item in Teian."
    else:
        reply_to, link_url = owner.email, build_assignee_url(settings, assignment.link_token)
        footer = (
            f"{owner.display_name} ({owner.email}) sent this with Teian. "
            "The link is just for you and needs no account, so please don't forward it."
        )
    return OutgoingEmail(
        recipient=job.recipient,
        reply_to=reply_to,
        message_id=job.id,
        subject=f"{wording.subject_prefix}: {item.title}",
        template_name="action_item",
        context={
            **asdict(wording),
            "title": item.title,
            "description": item.description,
            "due_date": item.due_date,
            "comment": job.comment.text if job.comment else None,
            "link_url": link_url,
            "footer": footer,
        },
    )
