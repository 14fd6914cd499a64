from typing import Any

from axes.handlers.database import AxesDatabaseHandler


class UsernameOnlyHandler(AxesDatabaseHandler):
    """Counts failed sign-ins without storing the client's address or headers."""

    def user_login_failed(
        self, sender: object, credentials: dict[str, Any], request: Any = None, **kwargs: Any
    ) -> None:
        request.axes_ip_address = None
        request.axes_user_agent = ""
        request.axes_http_accept = ""
        super().user_login_failed(sender, credentials, request, **kwargs)
