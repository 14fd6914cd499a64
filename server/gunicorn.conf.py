"""Defaults for gunicorn, which reads this file from its working directory."""

wsgi_app = "config.wsgi"
bind = "127.0.0.1:8000"
workers = 2
# An access log would record when each submission arrived.
accesslog = None
# The warning for a malformed request quotes that request.
loglevel = "error"
# The socket has one default path per user, which two servers on one host would share.
control_socket_disable = True
