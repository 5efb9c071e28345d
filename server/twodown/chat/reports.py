"""Reports of messages and Moments, which are mailed to the operator."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from twodown.chat.models import ChatMessage, Report
from twodown.chat.schemas import ReportCreate, ReportedContent
from twodown.clock import get_current_time
from twodown.context import Context
from twodown.errors import ApiError
from twodown.mail import Mail
from twodown.moments import hooks as moment_hooks
from twodown.rounds.models import Round

SEND_REPORTS_TASK = "chat.send_reports"


class ContentNotFoundError(ApiError):
    status_code = 404
    code = "content_not_found"
    message = "The reported message or Moment does not exist"


async def create_report(context: Context, golf_round: Round, body: ReportCreate) -> None:
    content = await find_content(context, golf_round, body)
    if content is None:
        raise ContentNotFoundError
    await context.session.execute(
        insert(Report)
        .values(
            id=body.id,
            target_type=body.target_type,
            target_id=body.target_id,
            mail_body=format_report(context.settings.public_url, golf_round, body, content),
            created_at=get_current_time(),
        )
        .on_conflict_do_nothing()
    )
    context.enqueue(SEND_REPORTS_TASK)
    await context.commit()


async def find_content(
    context: Context, golf_round: Round, body: ReportCreate
) -> ReportedContent | None:
    if body.target_type == "moment":
        return await moment_hooks.find_reported_content(context, golf_round, body.target_id)
    message = await context.session.get(ChatMessage, (golf_round.id, body.target_id))
    return ReportedContent.model_validate(message) if message and not message.is_removed else None


def format_report(
    public_url: str, golf_round: Round, body: ReportCreate, content: ReportedContent
) -> str:
    lines = [
        f"Round: {public_url}/r/{golf_round.code}",
        f"Reported {body.target_type}: {body.target_id}",
        f"Author: {content.author_name}",
        f"Text: {content.text}",
    ]
    if content.media_path:
        lines.append(f"Video: {public_url}{content.media_path}")
    if body.reason:
        lines.append(f"Reason: {body.reason}")
    return "\n".join(lines)


async def send_reports(context: Context) -> None:
    """Mail every unsent report. One whose mail fails stays unsent for the next run."""
    next_report = (
        select(Report)
        .where(Report.mail_body.is_not(None))
        .order_by(Report.created_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while (report := await context.session.scalar(next_report)) and report.mail_body:
        mail = Mail(
            recipient=context.settings.operator_email,
            subject=f"Two Down: a {report.target_type} was reported",
            body=report.mail_body,
        )
        await context.integrations.send_mail(context.settings, mail)
        report.mail_body = None
        await context.commit()
