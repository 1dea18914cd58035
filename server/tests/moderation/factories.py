from damla.moderation.models import ContentReport, ReportedItemType, ReportReason
from tests.accounts.factories import create_user


def create_report(session, item_type, item, **overrides):
    defaults = {"reporter_id": create_user(session).id, "reason": ReportReason.SPAM}
    report = ContentReport(
        item_type=ReportedItemType(item_type), item_id=item.id, **defaults | overrides
    )
    session.add(report)
    session.commit()
    return report
