from damla.core.errors import ConflictError


class ReportAlreadyResolvedError(ConflictError):
    code = "report_already_resolved"
