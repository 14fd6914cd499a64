from unittest.mock import Mock

import pytest

from config.wsgi import application, strip_unused_parameters


@pytest.mark.django_db(transaction=True)
def test_charset_that_is_no_text_encoding_is_ignored(rf):
    environ = {**rf.post("/submissions?a=b").environ, "CONTENT_TYPE": "text/plain; charset=hex"}
    start_response = Mock()

    application(environ, start_response).close()

    assert start_response.call_args.args[0] == "415 Unsupported Media Type"


def test_multipart_boundary_is_kept():
    content_type = "multipart/form-data; charset=utf-8; boundary=AbC"

    assert strip_unused_parameters(content_type) == "multipart/form-data; boundary=AbC"
